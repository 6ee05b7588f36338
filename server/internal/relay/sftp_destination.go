package relay

import (
	"cmp"
	"net"
	"net/netip"
	"net/url"
	"strconv"
	"strings"

	"golang.org/x/net/idna"

	"tiledrop/server/internal/api"
)

const defaultSSHPort = 22

var (
	errHost        = newInvalidDestinationError("Enter the server's name or IP address, such as files.example.org.")
	errHostScheme  = newInvalidDestinationError("That isn't an SFTP address. FTP and web servers aren't supported.")
	errPort        = newInvalidDestinationError("The port must be a number from 1 to 65535.")
	errUser        = newInvalidDestinationError("Enter the user name for the server.")
	errLoginSecret = newInvalidDestinationError("Enter a password or a private key.")
)

// sshLogin is everything that determines an authenticated connection.
type sshLogin struct {
	address    string
	user       string
	password   string
	privateKey string
	passphrase string
	// hostKey is the zero value until the user has confirmed a key.
	hostKey api.HostKey
}

// computeDigest covers the secrets, so a request can reuse only a connection
// that it could have opened. Comparing digests leaks no secret through timing.
func (l sshLogin) computeDigest() string {
	return string(hashValues(l.address, l.user, l.password, l.privateKey, l.passphrase, l.hostKey.Type, l.hostKey.Fingerprint))
}

type sftpDestination struct {
	location
	login sshLogin
}

// ParseSFTPDestination reads an api.SFTPDestination from an Authorization header.
func ParseSFTPDestination(authorization string) (Destination, error) {
	var fields api.SFTPDestination
	if err := decodeAuthorization(authorization, &fields); err != nil {
		return nil, err
	}
	hostURL, err := parseHost(fields.Host)
	if err != nil {
		return nil, err
	}

	destination := &sftpDestination{}
	if destination.login, err = parseLogin(fields, hostURL); err != nil {
		return nil, err
	}
	if destination.location, err = parseSFTPLocation(fields, hostURL); err != nil {
		return nil, err
	}
	return destination, nil
}

func (d *sftpDestination) getIdentity() string {
	return "sftp " + d.login.address + " " + d.login.user
}

// parseHost parses any form from "host" to "sftp://user@host:port/path".
func parseHost(input string) (*url.URL, error) {
	host := strings.TrimSpace(input)
	if address, err := netip.ParseAddr(host); err == nil && address.Is6() {
		host = "[" + host + "]"
	}
	if !strings.Contains(host, "://") {
		host = "sftp://" + host
	}
	hostURL, err := url.Parse(host)
	if err != nil || hostURL.Hostname() == "" {
		return nil, errHost
	}
	if hostURL.Scheme != "sftp" && hostURL.Scheme != "ssh" {
		return nil, errHostScheme
	}
	return hostURL, nil
}

func parseLogin(fields api.SFTPDestination, hostURL *url.URL) (sshLogin, error) {
	hostname, err := idna.ToASCII(strings.ToLower(hostURL.Hostname()))
	if err != nil || hostname == "" {
		return sshLogin{}, errHost
	}
	// A port in the host takes precedence because the port field has a default value.
	port := cmp.Or(hostURL.Port(), strconv.Itoa(cmp.Or(fields.Port, defaultSSHPort)))
	if portNumber, err := strconv.ParseUint(port, 10, 16); err != nil || portNumber == 0 {
		return sshLogin{}, errPort
	}

	login := sshLogin{
		address:    net.JoinHostPort(hostname, port),
		user:       cmp.Or(strings.TrimSpace(fields.User), hostURL.User.Username()),
		password:   strings.Trim(fields.Password, "\r\n"),
		privateKey: strings.TrimSpace(fields.PrivateKey),
		passphrase: strings.Trim(fields.Passphrase, "\r\n"),
	}
	if fields.HostKey != nil {
		login.hostKey = *fields.HostKey
	}
	if login.user == "" {
		return sshLogin{}, errUser
	}
	if login.password == "" && login.privateKey == "" {
		return sshLogin{}, errLoginSecret
	}
	return login, nil
}

func parseSFTPLocation(fields api.SFTPDestination, hostURL *url.URL) (location, error) {
	pathPrefix, err := parsePathPrefix(cmp.Or(fields.PathPrefix, strings.TrimRight(hostURL.Path, "/")))
	if err != nil {
		return location{}, err
	}
	// SFTP does not expand "~", but it resolves a relative path from the login directory.
	if firstSegment, remainder, _ := strings.Cut(strings.TrimPrefix(pathPrefix, "/"), "/"); firstSegment == "~" {
		pathPrefix = "./" + remainder
	}
	prefixURL, err := parseURLBase(fields.URLBase)
	if err != nil {
		return location{}, err
	}
	return location{pathPrefix: pathPrefix, prefixURL: prefixURL}, nil
}
