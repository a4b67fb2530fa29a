package syncevents

import (
	"context"
	"encoding/json"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const publishRetryDelay = time.Second

// Run exchanges events with the other replicas until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.done)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return h.sendEvents(ctx) })
	group.Go(func() error { return h.receiveEvents(ctx) })
	return group.Wait()
}

func (h *Hub) sendEvents(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case change := <-h.outbox:
			payload, err := json.Marshal(change)
			if err != nil {
				return err
			}
			h.publishWithRetries(ctx, payload)
		}
	}
}

func (h *Hub) publishWithRetries(ctx context.Context, payload []byte) {
	for {
		err := h.redis.Publish(ctx, h.channelName, payload).Err()
		if err == nil {
			return
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(publishRetryDelay):
			h.logger.Warn("retrying publication of a sync event", "error", err)
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context) error {
	subscription := h.redis.Subscribe(ctx, h.channelName)
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case message := <-messages:
			h.handleMessage(message)
		}
	}
}

func (h *Hub) handleMessage(message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// Redis keeps no events for a replica that was disconnected.
		h.notifyAllAccounts()
	case *redis.Message:
		var change event
		if err := json.Unmarshal([]byte(message.Payload), &change); err != nil {
			h.logger.Error("sync event is not valid JSON", "error", err)
		} else if change.ReplicaID != h.replicaID {
			h.notifyAccount(change)
		}
	}
}
