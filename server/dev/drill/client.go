package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"
	"time"
)

type operation string

const (
	setupOperation       operation = "setup"
	pullOperation        operation = "pull"
	pushOperation        operation = "push"
	routeSearchOperation operation = "route search"
	placeSearchOperation operation = "place search"
	requestCodeOperation operation = "request code"
)

var httpClient = &http.Client{
	Timeout:   time.Minute,
	Transport: &http.Transport{MaxIdleConnsPerHost: accountCount * phonesPerAccount},
}

// sample is the outcome of one request. Its status is 0 when no replica answered.
type sample struct {
	operation  operation
	start, end time.Time
	status     int
	errorBody  string
}

func (s sample) isSuccess() bool {
	return s.status >= http.StatusOK && s.status < http.StatusMultipleChoices
}

type sampleLog struct {
	mutex   sync.Mutex
	entries []sample
}

func (l *sampleLog) addSample(entry sample) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.entries = append(l.entries, entry)
}

// client has an IP address and a preferred replica, both derived from its index.
type client struct {
	index   int
	cluster *cluster
	samples *sampleLog
	token   string
}

func (c *client) getReplicaAddress(attemptIndex int) string {
	return c.cluster.replicaAddresses[(c.index+attemptIndex)%replicaCount]
}

// callAPI decodes a successful response into result, unless result is nil. Like a load balancer,
// it tries the next replica when one does not answer, and never after an error response.
func (c *client) callAPI(ctx context.Context, operation operation, method, path string, body, result any) (err error) {
	var requestBody, responseBody []byte
	if body != nil {
		if requestBody, err = json.Marshal(body); err != nil {
			return err
		}
	}
	entry := sample{operation: operation, start: time.Now()}
	for attemptIndex := 0; attemptIndex < replicaCount && entry.status == 0; attemptIndex++ {
		entry.status, responseBody, err = c.sendRequest(ctx, method, "http://"+c.getReplicaAddress(attemptIndex)+path, requestBody)
	}
	if ctx.Err() != nil {
		return ctx.Err()
	}
	entry.end = time.Now()
	if !entry.isSuccess() {
		entry.errorBody = string(bytes.TrimSpace(responseBody))
	}
	c.samples.addSample(entry)
	switch {
	case err != nil:
		return err
	case !entry.isSuccess():
		return fmt.Errorf("%s %s: status %d: %s", method, path, entry.status, responseBody)
	case result == nil:
		return nil
	}
	return json.Unmarshal(responseBody, result)
}

func (c *client) sendRequest(ctx context.Context, method, url string, body []byte) (status int, responseBody []byte, err error) {
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.token)
	// 198.18.0.0/15 is reserved for benchmarks (RFC 2544).
	request.Header.Set("X-Forwarded-For", fmt.Sprintf("198.18.%d.%d", c.index/256, c.index%256))
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	if responseBody, err = io.ReadAll(response.Body); err != nil {
		return 0, nil, err
	}
	return response.StatusCode, responseBody, nil
}
