package testserver

import (
	"fmt"
	"path/filepath"
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"layby/internal/jobs"
)

// AccountTables are the tables that hold users' data, parents first.
var AccountTables = []string{"accounts", "auth_sessions", "code_requests", "sync_records", "sync_cursors"}

// DumpRows returns every row of tables as text.
func (s *Server) DumpRows(t testing.TB, tables ...string) []string {
	t.Helper()
	var allRows []string
	for _, table := range tables {
		var rows []string
		require.NoError(t, s.Options.DB.Raw(fmt.Sprintf("SELECT %[1]s::text FROM %[1]s", table)).Scan(&rows).Error)
		allRows = append(allRows, rows...)
	}
	return allRows
}

// ExecSQL runs a statement on the server's database.
func (s *Server) ExecSQL(t testing.TB, statement string, values ...any) {
	t.Helper()
	require.NoError(t, s.Options.DB.Exec(statement, values...).Error)
}

// GetAccountDirectory returns the directory of the files of phone's account.
func (s *Server) GetAccountDirectory(phone Phone) string {
	return filepath.Join(s.Options.Settings.DataDir, "accounts", phone.AccountID.String())
}

// ListAccountFiles returns the paths of the blobs and exports of phone's account.
func (s *Server) ListAccountFiles(t testing.TB, phone Phone) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.GetAccountDirectory(phone), "*"))
	require.NoError(t, err)
	return paths
}

// GetQueueName returns the name of the server's asynq queue.
func (s *Server) GetQueueName() string {
	return s.Options.DB.Migrator().CurrentDatabase()
}

// RunCleanup enqueues the hourly cleanup and waits until it has finished.
func (s *Server) RunCleanup(t testing.TB) {
	t.Helper()
	countRuns := func() int { return strings.Count(s.ReadLog(t), "cleanup finished") }
	previousRunCount := countRuns()
	client := asynq.NewClient(asynq.RedisClientOpt{Addr: s.Redis.Addr()})
	defer client.Close()
	_, err := client.Enqueue(asynq.NewTask(jobs.CleanupTaskType, nil), asynq.Queue(s.GetQueueName()))
	require.NoError(t, err)
	WaitUntil(t, func() bool { return countRuns() > previousRunCount })
}
