// Package resource holds what links and images share: how they are named, and
// how their creator proves the right to delete them.
package resource

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"crypto/sha512"
	"encoding/base64"
	"errors"
	"math/big"
	"strings"
)

const base62Alphabet = "0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ"

var (
	// ErrNotFound means that the resource never existed or is deleted.
	ErrNotFound = errors.New("resource not found")
	// ErrInvalidToken means that the delete token is not the resource's own.
	ErrInvalidToken = errors.New("delete token does not match")
)

// Identity is the public name of a resource and the secret that deletes it.
type Identity struct {
	ID          string
	DeleteToken string
}

// DeriveIdentity computes an identity from an HMAC of content under
// idempotencyKey. A repeated request therefore arrives at the same ID and the
// same token, although the server stores neither the key nor the token. An
// empty key gives a random identity.
func DeriveIdentity(idempotencyKey string, content []byte, idLength int) Identity {
	if idempotencyKey == "" {
		idempotencyKey = rand.Text()
	}
	mac := hmac.New(sha512.New, []byte(idempotencyKey))
	mac.Write(content)
	digest := mac.Sum(nil)
	idBytes, tokenBytes := digest[:len(digest)/2], digest[len(digest)/2:]

	// The leading digits are not uniformly distributed.
	digits := new(big.Int).SetBytes(idBytes).Text(len(base62Alphabet))
	return Identity{
		ID:          digits[len(digits)-idLength:],
		DeleteToken: base64.RawURLEncoding.EncodeToString(tokenBytes),
	}
}

// IsValidID reports whether id consists of idLength base62 digits.
func IsValidID(id string, idLength int) bool {
	return len(id) == idLength && strings.Trim(id, base62Alphabet) == ""
}

// HashToken returns the form in which a delete token is stored.
func HashToken(deleteToken string) []byte {
	digest := sha256.Sum256([]byte(deleteToken))
	return digest[:]
}

// MatchesToken reports whether digest is the stored form of deleteToken.
func MatchesToken(digest []byte, deleteToken string) bool {
	return hmac.Equal(digest, HashToken(deleteToken))
}
