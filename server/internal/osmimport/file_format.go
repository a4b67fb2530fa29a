package osmimport

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"os"
	"regexp"
)

// Errors that ScanFile wraps.
var (
	ErrEmptyFile     = errors.New("file is empty")
	ErrUnknownFormat = errors.New("file is neither OSM PBF nor uncompressed OSM XML")
	ErrTruncatedFile = errors.New("file is truncated")
	ErrCorruptFile   = errors.New("file is corrupt")
)

type fileFormat int

const (
	formatPBF fileFormat = iota
	formatXML
)

const (
	formatPrefixBytes   = 4096
	pbfBlockLengthBytes = 4
)

var xmlRootPattern = regexp.MustCompile(`<osm[\s/>]`)

func detectFormat(file *os.File) (fileFormat, error) {
	prefix, err := io.ReadAll(io.NewSectionReader(file, 0, formatPrefixBytes))
	switch {
	case err != nil:
		return 0, err
	case len(prefix) == 0:
		return 0, ErrEmptyFile
	case xmlRootPattern.Match(prefix):
		return formatXML, nil
	case bytes.Contains(prefix, []byte("OSMHeader")):
		return formatPBF, nil
	default:
		return 0, ErrUnknownFormat
	}
}

func classifyDecodeError(err error) error {
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return ErrTruncatedFile
	}
	// encoding/xml reports an early end of input and malformed markup with the same error type.
	if _, isSyntaxError := errors.AsType[*xml.SyntaxError](err); isSyntaxError {
		return fmt.Errorf("%w or malformed: %w", ErrTruncatedFile, err)
	}
	return fmt.Errorf("%w: %w", ErrCorruptFile, err)
}

// pbfBlockReader accepts the end of input only where the length prefix of a block is expected.
// Without it, a file cut between the header and the body of a block would read as complete.
type pbfBlockReader struct {
	source io.Reader
}

func (reader pbfBlockReader) Read(buffer []byte) (int, error) {
	byteCount, err := reader.source.Read(buffer)
	if err == io.EOF && len(buffer) != pbfBlockLengthBytes {
		return byteCount, io.ErrUnexpectedEOF
	}
	return byteCount, err
}
