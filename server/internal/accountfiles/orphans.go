package accountfiles

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/afero"
)

// References are the files of one account that the database refers to.
type References struct {
	AccountExists bool
	Names         []string
}

// RemoveOrphans removes what a crash or a failed commit left behind: unreferenced files, and the
// directories of deleted accounts. It keeps anything modified since cutoff, whose row may be about to commit.
func (s *Store) RemoveOrphans(ctx context.Context, cutoff time.Time, getReferences func(context.Context, uuid.UUID) (References, error)) error {
	directories, err := afero.ReadDir(s.fileSystem, rootDirectory)
	if err != nil {
		return err
	}
	for _, directory := range directories {
		accountID, err := uuid.Parse(directory.Name())
		if err != nil {
			// The name is not an account id: lost+found, for example.
			continue
		}
		references, err := getReferences(ctx, accountID)
		if err != nil {
			return err
		}
		if !references.AccountExists && directory.ModTime().Before(cutoff) {
			s.DiscardAccount(accountID)
		} else if err := s.removeUnreferencedFiles(accountID, cutoff, references.Names); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) removeUnreferencedFiles(accountID uuid.UUID, cutoff time.Time, referencedNames []string) error {
	files, err := s.listFiles(accountID)
	if err != nil {
		return err
	}
	slices.Sort(referencedNames)
	for _, file := range files {
		_, isReferenced := slices.BinarySearch(referencedNames, file.Name())
		if !isReferenced && file.ModTime().Before(cutoff) {
			s.DiscardFiles(accountID, file.Name())
		}
	}
	return nil
}
