package relay

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCheckAddressRefusesNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "10.1.2.3", "100.64.0.1", "100.127.255.255", "127.0.0.1", "169.254.0.1", "172.31.255.255",
		"192.0.0.8", "192.168.1.1", "198.18.0.1", "203.0.113.7", "224.0.0.1", "255.255.255.255",
		"::", "::1", "fc00::1", "fe80::1", "fe80::1%eth0", "fec0::1", "ff02::1", "2001:db8::1", "2001:db8::1%eth0",
		"::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::10.0.0.1", "2002:a00:1::", "2001:0:a00:1::",
	} {
		assert.ErrorIs(t, addressPolicy{}.checkAddress(netip.MustParseAddr(address)), errAddressNotAllowed, address)
	}
}

func TestCheckAddressAcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"11.0.0.0", "100.63.255.255", "100.128.0.0", "172.32.0.0", "::ffff:11.0.0.0", "2a00::1"} {
		assert.NoError(t, addressPolicy{}.checkAddress(netip.MustParseAddr(address)), address)
	}
}

func TestCheckAddressLimitsPlaintextToAllowedPrefixes(t *testing.T) {
	policy := addressPolicy{allowedPrefixes: []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}, isPlaintext: true}
	for address, expected := range map[string]error{
		"10.1.2.3":        nil,
		"::ffff:10.1.2.3": nil,
		"10.2.0.0":        errAddressNotAllowed,
		"11.0.0.0":        errHTTPSRequired,
	} {
		assert.Equal(t, expected, policy.checkAddress(netip.MustParseAddr(address)), address)
	}
}
