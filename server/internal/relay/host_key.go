package relay

import (
	"fmt"
	"slices"

	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
)

// hostKeyAlgorithms is in OpenSSH's order, so the first fingerprint that users
// see is the one that their ssh command shows.
var hostKeyAlgorithms = []string{
	ssh.KeyAlgoED25519,
	ssh.KeyAlgoECDSA256, ssh.KeyAlgoECDSA384, ssh.KeyAlgoECDSA521,
	ssh.KeyAlgoRSASHA512, ssh.KeyAlgoRSASHA256, ssh.KeyAlgoRSA,
}

// listHostKeyAlgorithms puts the algorithms of pinnedType first. The others
// follow, so a server that has dropped that type still presents its new key.
func listHostKeyAlgorithms(pinnedType string) []string {
	var pinned, others []string
	for _, algorithm := range hostKeyAlgorithms {
		isRSA := algorithm == ssh.KeyAlgoRSASHA512 || algorithm == ssh.KeyAlgoRSASHA256
		if algorithm == pinnedType || (isRSA && pinnedType == ssh.KeyAlgoRSA) {
			pinned = append(pinned, algorithm)
		} else {
			others = append(others, algorithm)
		}
	}
	return slices.Concat(pinned, others)
}

// verifyHostKey returns an Error that carries presentedKey unless it is pinnedKey.
func verifyHostKey(pinnedKey api.HostKey, presentedKey ssh.PublicKey) error {
	presented := api.HostKey{Type: presentedKey.Type(), Fingerprint: ssh.FingerprintSHA256(presentedKey)}
	switch pinnedKey {
	case presented:
		return nil
	case api.HostKey{}:
		return &Error{
			Code:    api.ErrorCodeHostKeyUnknown,
			Message: "Confirm this server's key before the first upload. Its fingerprint is " + presented.Fingerprint + ".",
			HostKey: &presented,
		}
	default:
		return &Error{
			Code: api.ErrorCodeHostKeyChanged,
			Message: fmt.Sprintf(
				"The server's key changed from %s to %s, so your login wasn't sent. Trust the new key only if you expected this.",
				pinnedKey.Fingerprint, presented.Fingerprint),
			HostKey: &presented,
		}
	}
}
