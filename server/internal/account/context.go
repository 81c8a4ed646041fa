package account

import "context"

type callerKey struct{}

// WithCaller returns a context that carries the authenticated user.
func WithCaller(ctx context.Context, user *User) context.Context {
	return context.WithValue(ctx, callerKey{}, user)
}

// GetCaller returns the authenticated user. It is nil only if x-access is public or optional.
func GetCaller(ctx context.Context) *User {
	user, _ := ctx.Value(callerKey{}).(*User)
	return user
}
