// Package accountfiles stores each account's route blobs and exports in a directory of its own.
package accountfiles

import (
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/spf13/afero"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
	rootDirectory = "."
)

// Store gives every file a random name and never rewrites one.
type Store struct {
	fileSystem afero.Fs
	logger     *slog.Logger
}

// NewStore returns a store under directory, which it creates if needed.
func NewStore(fileSystem afero.Fs, directory string, logger *slog.Logger) (*Store, error) {
	if err := fileSystem.MkdirAll(directory, directoryMode); err != nil {
		return nil, err
	}
	return &Store{fileSystem: afero.NewBasePathFs(fileSystem, directory), logger: logger}, nil
}

// CreateFile returns a new empty file and its name.
func (s *Store) CreateFile(accountID uuid.UUID) (afero.File, string, error) {
	if err := s.fileSystem.MkdirAll(accountID.String(), directoryMode); err != nil {
		return nil, "", err
	}
	name := rand.Text()
	file, err := s.fileSystem.OpenFile(getPath(accountID, name), os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode)
	return file, name, err
}

// WriteFile stores content in a new file and returns its name. The file survives a power failure
// once SyncDirectory has returned.
func (s *Store) WriteFile(accountID uuid.UUID, content []byte) (string, error) {
	file, name, err := s.CreateFile(accountID)
	if err != nil {
		return "", err
	}
	_, err = file.Write(content)
	return name, errors.Join(err, file.Sync(), file.Close())
}

// SyncDirectory flushes the directory entries of the account's files to disk.
func (s *Store) SyncDirectory(accountID uuid.UUID) error {
	for _, path := range []string{accountID.String(), rootDirectory} {
		directory, err := s.fileSystem.Open(path)
		if err != nil {
			return err
		}
		if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
			return fmt.Errorf("sync directory: %w", err)
		}
	}
	return nil
}

// ReadFile returns the content of one file.
func (s *Store) ReadFile(accountID uuid.UUID, name string) ([]byte, error) {
	return afero.ReadFile(s.fileSystem, getPath(accountID, name))
}

// GetFileSizes returns the size in bytes of each of the account's files, by name.
func (s *Store) GetFileSizes(accountID uuid.UUID) (map[string]int, error) {
	files, err := s.listFiles(accountID)
	sizes := map[string]int{}
	for _, file := range files {
		sizes[file.Name()] = int(file.Size())
	}
	return sizes, err
}

func (s *Store) listFiles(accountID uuid.UUID) ([]os.FileInfo, error) {
	files, err := afero.ReadDir(s.fileSystem, accountID.String())
	if errors.Is(err, os.ErrNotExist) {
		return nil, nil
	}
	return files, err
}

// DiscardFiles removes files that no row references. A failure is only logged, since RemoveOrphans retries it.
func (s *Store) DiscardFiles(accountID uuid.UUID, names ...string) {
	for _, name := range names {
		s.discardPath(getPath(accountID, name))
	}
}

// DiscardAccount is DiscardFiles for the whole directory of a deleted account.
func (s *Store) DiscardAccount(accountID uuid.UUID) {
	s.discardPath(accountID.String())
}

func (s *Store) discardPath(path string) {
	if err := s.fileSystem.RemoveAll(path); err != nil {
		s.logger.Error("unreferenced file was not removed", "error", err)
	}
}

func getPath(accountID uuid.UUID, name string) string {
	return filepath.Join(accountID.String(), name)
}
