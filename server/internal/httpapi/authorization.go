package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/problem"
)

// GetBearerToken returns the token of the request behind a handler's context, or "".
func GetBearerToken(ctx context.Context) string {
	scheme, token, _ := strings.Cut(GetRequest(ctx).Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// authorize enforces x-access. An operation without it matches no role, so it is denied.
func (o Options) authorize(c *gin.Context) {
	access := getOperation(c).access
	token := GetBearerToken(c)
	if access == accessPublic || (access == accessOptional && token == "") {
		return
	}
	user, err := o.Authenticate(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	if access != accessOptional && access != accessUser && access != string(user.Role) {
		writeError(c, problem.ErrForbidden)
		return
	}
	c.Request = c.Request.WithContext(account.WithCaller(c.Request.Context(), user))
}
