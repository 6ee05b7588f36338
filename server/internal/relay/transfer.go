package relay

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/rand/v2"
)

const (
	noSuffix = 0
	// firstSuffix stands for the name as the client gave it.
	firstSuffix = 1
	// Random suffixes have nine digits, far above the sequential ones.
	minRandomSuffix = 100_000_000
	maxRandomSuffix = 999_999_999
	maxSuffixStep   = 1 << 20
	// maxCandidateCount bounds the paths that an upload can lose to parallel uploads.
	maxCandidateCount = 100
)

// outgoingFile is a file on its way to a destination.
type outgoingFile struct {
	name    FileName
	body    *uploadBody
	attempt Attempt
}

// getToken returns the text that marks the upload's data at the destination.
func (f *outgoingFile) getToken() string {
	return hex.EncodeToString(f.attempt.UploadID[:16])
}

// transfer stores one file under a name that no other file has.
type transfer struct {
	store       Store
	destination Destination
	session     session
	file        *outgoingFile
}

// storeFile returns the suffix under which the file is stored.
func (t transfer) storeFile(ctx context.Context) (int, error) {
	if t.file.attempt.Number > 1 {
		isStored, err := t.recoverAttempts(ctx)
		if err != nil || isStored {
			return t.file.attempt.NameSuffix, err
		}
	}
	if err := t.session.stageFile(ctx, t.file); err != nil {
		return 0, err
	}

	suffix := max(t.file.attempt.NameSuffix, firstSuffix)
	for range maxCandidateCount {
		nextSuffix, err := t.publishWithSuffix(ctx, suffix)
		if err != nil || nextSuffix == suffix {
			return suffix, err
		}
		suffix = nextSuffix
	}
	return 0, errRetryRequired
}

// recoverAttempts reports whether an earlier attempt has stored the file.
func (t transfer) recoverAttempts(ctx context.Context) (bool, error) {
	isStored, err := t.session.recoverAttempts(ctx, t.file)
	if err != nil || isStored || t.file.body.canReopen() {
		return isStored, err
	}
	// The comparison with another file has consumed the body. Clearing the
	// suffix keeps the next attempt from repeating that comparison.
	return false, errors.Join(errRetryRequired, t.recordSuffix(ctx, noSuffix))
}

// publishWithSuffix returns suffix if the file is now stored under it, and
// otherwise the next suffix to try.
func (t transfer) publishWithSuffix(ctx context.Context, suffix int) (int, error) {
	isRandom := suffix >= minRandomSuffix
	isNewRandom := isRandom && suffix != t.file.attempt.NameSuffix
	state, err := t.reservePath(ctx, suffix)
	switch {
	case err != nil:
		return 0, err
	case state == pathTaken && isNewRandom:
		return 0, errEveryNameTaken
	case state == pathTaken && !isRandom:
		return t.findFreeSuffix(ctx, suffix)
	case state == pathTaken, state == pathUnknown && !isRandom:
		return generateRandomSuffix(), nil
	}

	err = t.session.publishFile(ctx, t.file, t.resolvePath(suffix))
	switch {
	case isNewRandom && isRefusal(err):
		// A wrong login looks like a write-only one until this refusal. A retry
		// with a corrected login must not inherit the random suffix.
		return 0, errors.Join(err, t.recordSuffix(ctx, t.file.attempt.NameSuffix))
	case !errors.Is(err, errPathTaken):
		return suffix, err
	case isNewRandom:
		return 0, errEveryNameTaken
	case isRandom:
		// Only an earlier attempt of this upload knows the random suffix.
		return suffix, nil
	default:
		// Inspection missed this file, so it would miss the sequential names too.
		return generateRandomSuffix(), nil
	}
}

// reservePath inspects the path after reserving it, so that parallel uploads
// cannot overwrite each other at a destination without conditional writes.
func (t transfer) reservePath(ctx context.Context, suffix int) (pathState, error) {
	remotePath := t.resolvePath(suffix)
	err := t.store.ReservePath(ctx, t.file.attempt, suffix, hashValues(t.destination.getIdentity(), remotePath))
	switch {
	case errors.Is(err, ErrPathReserved):
		return pathTaken, nil
	case errors.Is(err, ErrAttemptSuperseded):
		return pathUnknown, errRetryRequired
	case err != nil:
		return pathUnknown, err
	default:
		return t.session.inspectPath(ctx, t.file, remotePath)
	}
}

// recordSuffix sets the suffix that the next attempt starts from, and reserves no path.
func (t transfer) recordSuffix(ctx context.Context, suffix int) error {
	return t.store.ReservePath(ctx, t.file.attempt, suffix, nil)
}

// findFreeSuffix returns a suffix above takenSuffix that follows a taken one.
// Exponential search keeps the round trips logarithmic in the number of files
// that share the name.
func (t transfer) findFreeSuffix(ctx context.Context, takenSuffix int) (int, error) {
	freeSuffix := 0
	for step := 1; freeSuffix != takenSuffix+1; step *= 2 {
		candidate := takenSuffix + step
		if freeSuffix != 0 {
			candidate = (takenSuffix + freeSuffix) / 2
		} else if step > maxSuffixStep {
			return generateRandomSuffix(), nil
		}

		state, err := t.session.inspectPath(ctx, t.file, t.resolvePath(candidate))
		if err != nil {
			return 0, err
		}
		if state == pathTaken {
			takenSuffix = candidate
		} else {
			freeSuffix = candidate
		}
	}
	return freeSuffix, nil
}

func (t transfer) resolvePath(suffix int) string {
	return t.destination.resolvePath(t.file.name.formatPath(suffix))
}

func generateRandomSuffix() int {
	return minRandomSuffix + rand.IntN(maxRandomSuffix-minRandomSuffix)
}

// hashValues returns the SHA-256 digest of an unambiguous encoding of values.
func hashValues(values ...string) []byte {
	digest := sha256.Sum256(fmt.Appendf(nil, "%q", values))
	return digest[:]
}
