package media_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/media"
)

func TestAFileSavedInARolledBackTransactionLeavesTheStore(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	file := media.File{
		ID: uuid.New(), OwnerID: &server.NewStudent().User.ID, Visibility: api.MediaVisibilityPrivate,
		ContentType: "application/pdf", Content: []byte("%PDF"),
	}
	errRollback := errors.New("roll back")
	require.ErrorIs(t, server.DB.Transaction(t.Context(), func(ctx context.Context) error {
		_, err := server.Media.Save(ctx, file)
		require.NoError(t, err)
		return errRollback
	}), errRollback)

	server.MustRunJob("media:remove-deleted")

	_, err := server.Media.Read(t.Context(), file.ID)
	assert.Error(t, err)
}
