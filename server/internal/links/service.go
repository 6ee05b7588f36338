// Package links shortens URLs. It never fetches a target.
package links

import (
	"context"
	"fmt"
	"time"

	"tiledrop/server/internal/resource"
)

const (
	// CodeLength is the number of base62 digits in a link's code.
	CodeLength = 8

	maxCodeAttempts = 5
)

// Link is a stored link.
type Link struct {
	Code              string
	TargetURL         string
	DeleteTokenDigest []byte
}

// Store persists links. It returns resource.ErrNotFound for an unknown code.
type Store interface {
	// InsertLink returns once the link is durable. It returns false, and
	// changes nothing, if the code is in use.
	InsertLink(ctx context.Context, link Link) (bool, error)
	FindTargetURL(ctx context.Context, code string) (string, error)
	// FindDeleteTokenDigest also finds a deleted link.
	FindDeleteTokenDigest(ctx context.Context, code string) ([]byte, error)
	DeleteLink(ctx context.Context, code string) error
	// ListDeletedCodes returns the codes of the links deleted within maxAge.
	ListDeletedCodes(ctx context.Context, maxAge time.Duration) ([]string, error)
}

// Service creates, resolves and deletes links.
type Service struct {
	store Store
}

// NewService returns a Service on store.
func NewService(store Store) *Service {
	return &Service{store: store}
}

// CreateLink stores a link to the URL in text. With the idempotencyKey and URL
// of an earlier call, it returns that call's result and stores nothing.
func (s *Service) CreateLink(ctx context.Context, text, idempotencyKey string) (resource.Identity, error) {
	targetURL, err := ParseTarget(text)
	if err != nil {
		return resource.Identity{}, err
	}
	for attempt := range maxCodeAttempts {
		identity := resource.DeriveIdentity(idempotencyKey, fmt.Appendf(nil, "link %d %s", attempt, targetURL), CodeLength)
		isOwner, err := s.claimCode(ctx, identity, targetURL)
		if err != nil {
			return resource.Identity{}, err
		}
		if isOwner {
			return identity, nil
		}
	}
	return resource.Identity{}, fmt.Errorf("no unused link code after %d attempts", maxCodeAttempts)
}

// claimCode returns false if the code belongs to an unrelated link.
func (s *Service) claimCode(ctx context.Context, identity resource.Identity, targetURL string) (bool, error) {
	isInserted, err := s.store.InsertLink(ctx, Link{
		Code:              identity.ID,
		TargetURL:         targetURL,
		DeleteTokenDigest: resource.HashToken(identity.DeleteToken),
	})
	if err != nil || isInserted {
		return isInserted, err
	}
	digest, err := s.store.FindDeleteTokenDigest(ctx, identity.ID)
	return resource.MatchesToken(digest, identity.DeleteToken), err
}

// FindTargetURL returns the URL to which code redirects.
func (s *Service) FindTargetURL(ctx context.Context, code string) (string, error) {
	if !resource.IsValidID(code, CodeLength) {
		return "", resource.ErrNotFound
	}
	return s.store.FindTargetURL(ctx, code)
}

// DeleteLink deletes a link for the holder of its deleteToken. A repeat
// succeeds.
func (s *Service) DeleteLink(ctx context.Context, code, deleteToken string) error {
	if !resource.IsValidID(code, CodeLength) {
		return resource.ErrNotFound
	}
	digest, err := s.store.FindDeleteTokenDigest(ctx, code)
	if err != nil {
		return err
	}
	if !resource.MatchesToken(digest, deleteToken) {
		return resource.ErrInvalidToken
	}
	return s.store.DeleteLink(ctx, code)
}

// ForceDeleteLink deletes a link without its token, for an operator.
func (s *Service) ForceDeleteLink(ctx context.Context, code string) error {
	return s.store.DeleteLink(ctx, code)
}
