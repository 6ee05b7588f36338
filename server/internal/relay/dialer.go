package relay

import (
	"fmt"
	"net"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

// connectTimeout ends a dial that http.Transport continues after its request is cancelled.
const connectTimeout = 15 * time.Second

var globalUnicastIPv6 = netip.MustParsePrefix("2000::/3")

// nonPublicPrefixes follows IANA's special-purpose address registries. IPv6
// ranges outside globalUnicastIPv6, such as NAT64, need no entry.
var nonPublicPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),        // this network
	netip.MustParsePrefix("10.0.0.0/8"),       // private
	netip.MustParsePrefix("100.64.0.0/10"),    // carrier-grade NAT
	netip.MustParsePrefix("127.0.0.0/8"),      // loopback
	netip.MustParsePrefix("168.63.129.16/32"), // Azure host services
	netip.MustParsePrefix("169.254.0.0/16"),   // link-local
	netip.MustParsePrefix("172.16.0.0/12"),    // private
	netip.MustParsePrefix("192.0.0.0/24"),     // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),     // documentation
	netip.MustParsePrefix("192.88.99.0/24"),   // 6to4 relays
	netip.MustParsePrefix("192.168.0.0/16"),   // private
	netip.MustParsePrefix("198.18.0.0/15"),    // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"),  // documentation
	netip.MustParsePrefix("203.0.113.0/24"),   // documentation
	netip.MustParsePrefix("224.0.0.0/3"),      // multicast, reserved and broadcast
	netip.MustParsePrefix("2001::/23"),        // protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),    // documentation
	netip.MustParsePrefix("2002::/16"),        // 6to4, which embeds an IPv4 address
	netip.MustParsePrefix("3fff::/20"),        // documentation
}

// addressPolicy decides which IP addresses a relay may connect to.
type addressPolicy struct {
	allowedPrefixes []netip.Prefix
	// isPlaintext restricts the connection to allowedPrefixes.
	isPlaintext bool
}

func (p addressPolicy) checkAddress(address netip.Addr) error {
	// No prefix contains an address that has a zone or is IPv4-mapped.
	address = address.WithZone("").Unmap()
	switch {
	case containsAddress(p.allowedPrefixes, address):
		return nil
	case !isPublicAddress(address):
		return errAddressNotAllowed
	case p.isPlaintext:
		return errHTTPSRequired
	default:
		return nil
	}
}

// newDialer returns a dialer that applies the policy to the resolved address
// of every connection, so a DNS answer cannot change between check and use.
func newDialer(policy addressPolicy) *net.Dialer {
	return &net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			addressPort, err := netip.ParseAddrPort(address)
			if err != nil {
				return fmt.Errorf("parse resolved address: %w", err)
			}
			return policy.checkAddress(addressPort.Addr())
		},
	}
}

func isPublicAddress(address netip.Addr) bool {
	isUnicast := address.Is4() || globalUnicastIPv6.Contains(address)
	return isUnicast && !containsAddress(nonPublicPrefixes, address)
}

func containsAddress(prefixes []netip.Prefix, address netip.Addr) bool {
	return slices.ContainsFunc(prefixes, func(prefix netip.Prefix) bool {
		return prefix.Contains(address)
	})
}
