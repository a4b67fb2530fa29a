package main

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"layby/internal/api"
)

const codeRequestInterval = 500 * time.Millisecond

// account is the phones of one user. They prefer different replicas.
type account [phonesPerAccount]*phone

func createAccounts(ctx context.Context, cluster *cluster, samples *sampleLog) ([]account, error) {
	accounts := make([]account, accountCount)
	group, ctx := errgroup.WithContext(ctx)
	for accountIndex := range accounts {
		group.Go(func() (err error) {
			for phoneIndex := range phonesPerAccount {
				client := client{index: accountIndex*phonesPerAccount + phoneIndex, cluster: cluster, samples: samples}
				if err := client.signIn(ctx, fmt.Sprintf("driver%d@example.com", accountIndex)); err != nil {
					return err
				}
				if accounts[accountIndex][phoneIndex], err = newPhone(ctx, client); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return accounts, group.Wait()
}

func (c *client) requestCode(ctx context.Context, email string) error {
	return c.callAPI(ctx, requestCodeOperation, http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email}, nil)
}

func (c *client) signIn(ctx context.Context, email string) error {
	inbox := c.cluster.inbox
	messageCount := len(inbox.ListMessages(email))
	if err := c.requestCode(ctx, email); err != nil {
		return err
	}
	if err := waitUntil(ctx, mailTimeout, func() bool { return len(inbox.ListMessages(email)) > messageCount }); err != nil {
		return fmt.Errorf("wait for mail to %s: %w", email, err)
	}
	var session api.AuthSession
	verification := api.CodeVerification{Email: email, Code: inbox.ListMessages(email)[0].FindCode()}
	err := c.callAPI(ctx, setupOperation, http.MethodPost, "/auth/verify", verification, &session)
	c.token = session.Token
	return err
}

// requestCodes asks for codes for new addresses until ctx ends, and returns those that got 202.
func requestCodes(ctx context.Context, cluster *cluster, samples *sampleLog) (acceptedEmails []string) {
	for index := accountCount * phonesPerAccount; sleepFor(ctx, codeRequestInterval) == nil; index++ {
		client := client{index: index, cluster: cluster, samples: samples}
		email := fmt.Sprintf("driver%d@example.com", index)
		if client.requestCode(ctx, email) == nil {
			acceptedEmails = append(acceptedEmails, email)
		}
	}
	return acceptedEmails
}
