package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strconv"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/objectstore"
	"jalon.app/server/internal/problem"
)

var (
	errInvalidRange = problem.New(http.StatusRequestedRangeNotSatisfiable, "invalidRange", "Range starts past the end of the file")
	singleByteRange = regexp.MustCompile(`^bytes=(\d{1,15}-\d{0,15}|-\d{1,15})$`)
)

// GetMedia serves a public file to anyone, and a private file to its owner.
func (h *Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	var stored Media
	if err := h.Media.db.With(ctx).Take(&stored, "id = ?", request.ID).Error; err != nil {
		return nil, fmt.Errorf("load media %s: %w", request.ID, err)
	}
	if !stored.isReadableBy(account.GetCaller(ctx)) {
		return nil, problem.ErrNotFound
	}
	key := getObjectKey(stored.ID)
	if request.Params.Thumbnail != nil && *request.Params.Thumbnail && stored.IsImage() {
		key = getThumbnailKey(stored.ID)
	}
	// Any other form of Range is ignored, as RFC 9110 allows.
	byteRange := singleByteRange.FindString(httpapi.GetRequest(ctx).Header.Get("Range"))
	object, err := h.Media.store.Get(httpapi.GetRequest(ctx).Context(), key, byteRange)
	if errors.Is(err, objectstore.ErrInvalidRange) {
		return nil, errInvalidRange
	}
	if err != nil {
		return nil, err
	}
	return objectResponse{media: stored, object: object}, nil
}

func (m Media) isReadableBy(user *account.User) bool {
	return m.Visibility == api.MediaVisibilityPublic || (user != nil && m.OwnerID != nil && *m.OwnerID == user.ID)
}

type objectResponse struct {
	media  Media
	object *objectstore.Object
}

func (r objectResponse) VisitGetMediaResponse(writer http.ResponseWriter) error {
	defer func() { _ = r.object.Body.Close() }()
	header := writer.Header()
	header.Set("Content-Type", r.media.ContentType)
	header.Set("Content-Length", strconv.FormatInt(r.object.Length, 10))
	header.Set("Accept-Ranges", "bytes")
	if r.media.Visibility == api.MediaVisibilityPublic {
		header.Set("Cache-Control", "public, max-age=604800, immutable")
	}
	if r.object.ContentRange != "" {
		header.Set("Content-Range", r.object.ContentRange)
		writer.WriteHeader(http.StatusPartialContent)
	}
	_, err := io.Copy(writer, r.object.Body)
	return err
}
