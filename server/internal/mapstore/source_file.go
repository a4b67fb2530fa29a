package mapstore

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

var fileSuffixPattern = regexp.MustCompile(`(-latest|-\d{6})?(\.(osm|pbf|xml))*$`)

// ComputeChecksum returns the SHA-256 of the file at path, as Metadata.SourceChecksum holds it.
func ComputeChecksum(path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", fmt.Errorf("open map file: %w", err)
	}
	defer file.Close()
	hash := sha256.New()
	if _, err := io.Copy(hash, file); err != nil {
		return "", fmt.Errorf("read map file: %w", err)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

// deriveName turns a path such as downloads/rhode-island-latest.osm.pbf into "Rhode Island".
func deriveName(path string) string {
	words := strings.NewReplacer("-", " ", "_", " ").Replace(fileSuffixPattern.ReplaceAllString(filepath.Base(path), ""))
	return cases.Title(language.Und, cases.NoLower).String(words)
}
