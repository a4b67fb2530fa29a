package main

import (
	"context"
	"net/http"

	"layby/internal/api"
)

// collection is a phone's copy of /sync/progress or /sync/routes.
type collection struct {
	// path ends where another query parameter can be appended.
	path                string
	cursor              string
	acknowledgedRecords []api.SyncRecord
	pulledIDs           map[string]bool
}

// syncRecord runs pull, push, pull, as the app does.
func (c *client) syncRecord(ctx context.Context, collection *collection, record api.SyncRecord) error {
	if err := c.pullChanges(ctx, collection); err != nil {
		return err
	}
	if err := c.callAPI(ctx, pushOperation, http.MethodPut, collection.path, api.PushRequest{Records: []api.SyncRecord{record}}, nil); err != nil {
		return err
	}
	// A rejection of a valid record counts as a lost write.
	collection.acknowledgedRecords = append(collection.acknowledgedRecords, record)
	return c.pullChanges(ctx, collection)
}

func (c *client) pullChanges(ctx context.Context, collection *collection) error {
	records, cursor, err := c.pullPages(ctx, collection.path, collection.cursor)
	if err != nil {
		return err
	}
	collection.cursor = cursor
	for id := range records {
		collection.pulledIDs[id] = true
	}
	return nil
}

func (c *client) pullPages(ctx context.Context, path, cursor string) (recordsByID map[string]api.SyncRecord, endCursor string, err error) {
	recordsByID = map[string]api.SyncRecord{}
	for hasMore := true; hasMore; {
		pagePath := path
		if cursor != "" {
			pagePath += "cursor=" + cursor
		}
		var page api.PullResult
		if err := c.callAPI(ctx, pullOperation, http.MethodGet, pagePath, nil, &page); err != nil {
			return nil, "", err
		}
		for _, record := range page.Records {
			recordsByID[record.ID] = record
		}
		cursor, hasMore = page.Cursor, page.HasMore
	}
	return recordsByID, cursor, nil
}
