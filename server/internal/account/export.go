package account

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/spf13/afero"

	"layby/internal/auth"
	"layby/internal/syncstore"
)

// The app's own export has the same format, so it restores either.
const (
	exportFormat        = "layby-export"
	exportFormatVersion = 1
)

// exportFile removes itself when it is closed.
type exportFile struct {
	afero.File
	discard func()
}

func (f *exportFile) Close() error {
	defer f.discard()
	return f.File.Close()
}

// OpenExport returns the CloudExport of the account of session, as JSON. It is written to a file
// first, so that a slow download holds neither the account's lock nor its records in memory.
func (s *Service) OpenExport(ctx context.Context, session auth.Session) (io.ReadCloser, error) {
	account, err := s.GetAccount(ctx, session)
	if err != nil {
		return nil, err
	}
	file, name, err := s.Files.CreateFile(account.AccountID)
	if err != nil {
		return nil, fmt.Errorf("create export file: %w", err)
	}
	export := &exportFile{File: file, discard: func() { s.Files.DiscardFiles(account.AccountID, name) }}

	var missingCount int
	err = s.Records.ReadSnapshot(ctx, account.AccountID, func(snapshot syncstore.Snapshot) (err error) {
		missingCount, err = writeExport(export, account, snapshot, s.Now())
		return err
	})
	if err == nil && missingCount > 0 {
		err = s.Records.ResetRouteCursors(ctx, account.AccountID)
	}
	if err == nil {
		_, err = export.Seek(0, io.SeekStart)
	}
	if err != nil {
		return nil, errors.Join(err, export.Close())
	}
	return export, nil
}

// writeExport checks no single write, because a bufio.Writer keeps its first error for Flush.
func writeExport(file io.Writer, account Account, snapshot syncstore.Snapshot, now time.Time) (missingCount int, err error) {
	accountJSON, err := json.Marshal(account)
	if err != nil {
		return 0, err
	}
	writer := bufio.NewWriter(file)
	fmt.Fprintf(writer, `{"format":%q,"formatVersion":%d,"exportedAt":%q,"account":%s,"records":`,
		exportFormat, exportFormatVersion, now.UTC().Format(time.RFC3339), accountJSON)
	// Progress is stored in rows, so none of it can be missing.
	if _, err := writeRecordArray(writer, snapshot, syncstore.Progress); err != nil {
		return 0, err
	}
	writer.WriteString(`,"encryptedRecords":`)
	missingRecords, err := writeRecordArray(writer, snapshot, syncstore.Routes)
	if err != nil {
		return 0, err
	}
	missingJSON, err := json.Marshal(missingRecords)
	if err != nil {
		return 0, err
	}
	fmt.Fprintf(writer, `,"missingRecords":%s}`+"\n", missingJSON)
	return len(missingRecords), writer.Flush()
}

func writeRecordArray(writer *bufio.Writer, snapshot syncstore.Snapshot, collection syncstore.Collection) (missingRecords []syncstore.RecordReference, err error) {
	encoder := json.NewEncoder(writer)
	separator := ""
	writer.WriteString("[")
	missingRecords, err = snapshot.VisitRecords(collection, func(record syncstore.EncodedRecord) error {
		writer.WriteString(separator)
		separator = ","
		return encoder.Encode(record)
	})
	writer.WriteString("]")
	return missingRecords, err
}
