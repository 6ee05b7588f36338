package relay

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/relay/relaytest"
)

func TestParsePrivateKeyAcceptsPastedForms(t *testing.T) {
	key := relaytest.GenerateKey(t)
	keyText := key.Encode(t, "")
	for name, pastedText := range map[string]string{
		"CRLF":               strings.ReplaceAll(keyText, "\n", "\r\n"),
		"indented":           strings.ReplaceAll(keyText, "\n", "\n    "),
		"joined with spaces": strings.ReplaceAll(keyText, "\n", " "),
		"no line breaks":     strings.ReplaceAll(keyText, "\n", ""),
		"byte order mark":    "\ufeff" + keyText,
	} {
		t.Run(name, func(t *testing.T) {
			signer, err := parsePrivateKey(pastedText, "")

			require.NoError(t, err)
			assert.Equal(t, key.PublicKey(), signer.PublicKey())
		})
	}
}

func FuzzExtractPEMBlock(f *testing.F) {
	f.Add(relaytest.GenerateKey(f).Encode(f, ""))
	f.Add("-----BEGIN RSA PRIVATE KEY----- Proc-Type: 4,ENCRYPTED  AAAA -----END RSA PRIVATE KEY-----")
	f.Fuzz(func(t *testing.T, keyText string) {
		removeWhitespace := strings.NewReplacer(" ", "", "\t", "", "\r", "", "\n", "", "\f", "").Replace

		require.Contains(t, removeWhitespace(keyText), removeWhitespace(string(extractPEMBlock(keyText))))
	})
}
