package osmimport

import (
	"os"
	"sync/atomic"
)

// progressReader counts the bytes read from a file. The PBF decoder reads on its own goroutine.
type progressReader struct {
	file       *os.File
	totalBytes int64
	readBytes  atomic.Int64
}

func newProgressReader(file *os.File) (*progressReader, error) {
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	return &progressReader{file: file, totalBytes: info.Size()}, nil
}

func (reader *progressReader) Read(buffer []byte) (int, error) {
	byteCount, err := reader.file.Read(buffer)
	reader.readBytes.Add(int64(byteCount))
	return byteCount, err
}

func (reader *progressReader) getFraction() float64 {
	return float64(reader.readBytes.Load()) / float64(reader.totalBytes)
}
