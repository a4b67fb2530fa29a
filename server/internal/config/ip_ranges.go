package config

import (
	"fmt"
	"net"
	"net/netip"
	"strings"
)

// IPRanges is a comma-separated list of IP addresses and CIDR ranges.
type IPRanges []*net.IPNet

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *IPRanges) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		_, ipRange, err := net.ParseCIDR(entry)
		if err != nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", entry)
		}
		*r = append(*r, ipRange)
	}
	return nil
}
