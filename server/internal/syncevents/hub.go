// Package syncevents tells an account's connected phones, on every replica, that they should pull.
// Delivery is best effort: a phone also pulls when it connects and when it comes to the foreground.
package syncevents

import (
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"layby/internal/apperror"
)

const (
	maxSubscriptionsPerAccount = 20
	outboxCapacity             = 1024
)

type event struct {
	AccountID uuid.UUID `json:"accountId"`
	// SourceSessionID is the auth session that made the change and is not notified.
	SourceSessionID uuid.UUID `json:"sourceSessionId"`
	ReplicaID       uuid.UUID `json:"replicaId"`
}

// Subscription is one connection's interest in one account.
type Subscription struct {
	// Changes holds at most one notification, since one pull fetches any number of changes.
	Changes   chan struct{}
	accountID uuid.UUID
	sessionID uuid.UUID
}

// Hub holds the subscriptions of one replica.
type Hub struct {
	redis       *redis.Client
	channelName string
	logger      *slog.Logger
	replicaID   uuid.UUID
	outbox      chan event
	done        chan struct{}

	mutex                  sync.Mutex
	subscriptionsByAccount map[uuid.UUID][]*Subscription
}

// NewHub returns a hub that Run connects to the other replicas through the Redis channel channelName.
func NewHub(redisClient *redis.Client, channelName string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:                  redisClient,
		channelName:            channelName,
		logger:                 logger,
		replicaID:              uuid.New(),
		outbox:                 make(chan event, outboxCapacity),
		done:                   make(chan struct{}),
		subscriptionsByAccount: map[uuid.UUID][]*Subscription{},
	}
}

// Done is closed when Run has returned.
func (h *Hub) Done() <-chan struct{} {
	return h.done
}

// Subscribe registers an auth session. The caller must call Unsubscribe.
func (h *Hub) Subscribe(accountID, sessionID uuid.UUID) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscriptionsByAccount[accountID]) >= maxSubscriptionsPerAccount {
		return nil, apperror.New(apperror.RateLimited, "an account may hold %d connections", maxSubscriptionsPerAccount)
	}
	subscription := &Subscription{Changes: make(chan struct{}, 1), accountID: accountID, sessionID: sessionID}
	h.subscriptionsByAccount[accountID] = append(h.subscriptionsByAccount[accountID], subscription)
	return subscription, nil
}

// Unsubscribe removes subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	accountID := subscription.accountID
	h.subscriptionsByAccount[accountID] = slices.DeleteFunc(h.subscriptionsByAccount[accountID],
		func(candidate *Subscription) bool { return candidate == subscription })
	if len(h.subscriptionsByAccount[accountID]) == 0 {
		delete(h.subscriptionsByAccount, accountID)
	}
}

// Publish notifies the account's auth sessions other than sourceSessionID, which may be uuid.Nil.
// It never waits for Redis.
func (h *Hub) Publish(accountID, sourceSessionID uuid.UUID) {
	change := event{AccountID: accountID, SourceSessionID: sourceSessionID, ReplicaID: h.replicaID}
	h.notifyAccount(change)
	select {
	case h.outbox <- change:
	default:
		// The outbox fills while Redis is down, and every replica notifies everyone when it returns.
	}
}

func (h *Hub) notifyAccount(change event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptionsByAccount[change.AccountID] {
		if subscription.sessionID != change.SourceSessionID {
			subscription.signalChange()
		}
	}
}

func (h *Hub) notifyAllAccounts() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByAccount {
		for _, subscription := range subscriptions {
			subscription.signalChange()
		}
	}
}

func (s *Subscription) signalChange() {
	select {
	case s.Changes <- struct{}{}:
	default:
	}
}
