package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/apptest"
)

func TestReadFinishesAfterItsClientLeft(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	response := apptest.NewServer(t).NewStudent().WithContext(ctx).Get("/me")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestWriteFinishesAfterItsClientLeft(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	response := apptest.NewServer(t).NewStudent().WithContext(ctx).Patch("/me", apptest.Object{"city": "Lille"})

	assert.Equal(t, http.StatusOK, response.Status)
}
