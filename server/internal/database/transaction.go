package database

import (
	"context"

	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	handle       *gorm.DB
	afterCommit  []func(context.Context)
	afterFailure []func(context.Context)
}

func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}

// Transaction commits what run does through its context, or rolls it back if run fails.
// If ctx already has a transaction, run joins it.
func (db *DB) Transaction(ctx context.Context, run func(ctx context.Context) error) error {
	if getTransaction(ctx) != nil {
		return run(ctx)
	}
	current := &transaction{}
	err := db.pool.WithContext(ctx).Transaction(func(handle *gorm.DB) error {
		current.handle = handle
		return run(context.WithValue(ctx, transactionKey{}, current))
	})
	callbacks := current.afterCommit
	if err != nil {
		callbacks = current.afterFailure
	}
	for _, callback := range callbacks {
		callback(context.WithoutCancel(ctx))
	}
	return err
}

// AfterCommit runs callback once the transaction of ctx has committed, or at once if ctx has none.
func AfterCommit(ctx context.Context, callback func(ctx context.Context)) {
	current := getTransaction(ctx)
	if current == nil {
		callback(ctx)
		return
	}
	current.afterCommit = append(current.afterCommit, callback)
}

// AfterFailure runs callback, outside the transaction of ctx, if that transaction rolls back or its commit returns an error.
func AfterFailure(ctx context.Context, callback func(ctx context.Context)) {
	if current := getTransaction(ctx); current != nil {
		current.afterFailure = append(current.afterFailure, callback)
	}
}
