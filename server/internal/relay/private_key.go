package relay

import (
	"crypto/x509"
	"errors"
	"regexp"
	"strings"

	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
)

var (
	errPassphraseRequired = newError(api.ErrorCodePassphraseRequired,
		"This private key is encrypted. Enter its passphrase.")
	errPassphraseIncorrect = newError(api.ErrorCodePassphraseIncorrect,
		"That passphrase doesn't unlock the private key. Check it and try again.")
	errPuTTYKey = newError(api.ErrorCodeInvalidPrivateKey,
		"This is a PuTTY key. In PuTTYgen, choose Conversions, then Export OpenSSH key, and use that file.")
	errPublicKey = newError(api.ErrorCodeInvalidPrivateKey,
		"This is a public key. Use the private key: the file with the same name but without .pub.")
	errEncryptedPKCS8Key = newError(api.ErrorCodeInvalidPrivateKey,
		"Encrypted PKCS #8 keys aren't supported. Run ssh-keygen -p on the key file to convert it.")
	errUnreadableKey = newError(api.ErrorCodeInvalidPrivateKey,
		"The private key can't be read. Use a whole Ed25519, ECDSA or RSA key, with its BEGIN and END lines.")

	publicKeyPattern = regexp.MustCompile(`BEGIN [A-Z0-9 ]*PUBLIC KEY|(ssh|ecdsa)-\S+\s+AAAA`)
	pemBlockPattern  = regexp.MustCompile(`(?s)(-----BEGIN [A-Z ]*PRIVATE KEY-----)(.*?)(-----END [A-Z ]+-----)`)
	// pemLinePattern matches a "Name: value" header or a run of base64 text.
	pemLinePattern = regexp.MustCompile(`\S+: \S+|\S+`)
)

// parsePrivateKey returns the signer for a key as it was pasted or imported.
// Decryption can take seconds of CPU time.
func parsePrivateKey(keyText, passphrase string) (ssh.Signer, error) {
	switch {
	case strings.Contains(keyText, "PuTTY-User-Key-File"):
		return nil, errPuTTYKey
	case strings.Contains(keyText, "BEGIN ENCRYPTED PRIVATE KEY"):
		return nil, errEncryptedPKCS8Key
	case !strings.Contains(keyText, "PRIVATE KEY") && publicKeyPattern.MatchString(keyText):
		return nil, errPublicKey
	}

	pemBytes := extractPEMBlock(keyText)
	signer, err := ssh.ParsePrivateKey(pemBytes)
	if _, isEncrypted := errors.AsType[*ssh.PassphraseMissingError](err); isEncrypted {
		if passphrase == "" {
			return nil, errPassphraseRequired
		}
		signer, err = ssh.ParsePrivateKeyWithPassphrase(pemBytes, []byte(passphrase))
	}
	if errors.Is(err, x509.IncorrectPasswordError) {
		return nil, errPassphraseIncorrect
	}
	if err != nil {
		return nil, errUnreadableKey
	}
	return signer, nil
}

// extractPEMBlock returns the private key in keyText with its line breaks
// restored, because editors indent lines and text fields join them.
func extractPEMBlock(keyText string) []byte {
	match := pemBlockPattern.FindStringSubmatch(keyText)
	if match == nil {
		return nil
	}
	beginLine, content, endLine := match[1], match[2], match[3]
	contentLines := pemLinePattern.FindAllString(content, -1)
	return []byte(beginLine + "\n" + strings.Join(contentLines, "\n") + "\n" + endLine + "\n")
}
