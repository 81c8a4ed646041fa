package media

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gabriel-vasile/mimetype"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/problem"
)

const (
	maxAudioSize     = 50 << 20
	maxUploadsPerDay = 200
)

var (
	errUnsupportedMediaType = problem.New(http.StatusUnprocessableEntity, "unsupportedMediaType",
		"file must be a JPEG or PNG image or, for an editor, MP3 or M4A audio")
	errTooManyUploads = problem.New(http.StatusTooManyRequests, "tooManyUploads",
		fmt.Sprintf("at most %d files can be uploaded in 24 hours", maxUploadsPerDay))
)

// audioContentTypes maps a detected type to the one served. Recorders label M4A files in several ways.
var audioContentTypes = map[string]string{"audio/mpeg": "audio/mpeg", "audio/x-m4a": "audio/mp4", "audio/mp4": "audio/mp4", "video/mp4": "audio/mp4"}

// Handler serves /media.
type Handler struct {
	Media *Service
}

// UploadMedia stores the caller's file under the type that its content shows.
func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	user := account.GetCaller(ctx)
	isEditor := user.Role == api.RoleEditor
	sizeLimit := int64(maxAudioSize)
	if !isEditor {
		sizeLimit = maxImageSize
		if err := h.checkUploadLimit(ctx, user); err != nil {
			return nil, err
		}
	}
	content, err := httpapi.ReadUpload(request.Body, sizeLimit)
	if err != nil {
		return nil, err
	}
	contentType, err := detectContentType(content, isEditor)
	if err != nil {
		return nil, err
	}
	file := File{OwnerID: &user.ID, Visibility: api.MediaVisibilityPrivate, ContentType: contentType, Content: content}
	if request.Params.Visibility != nil {
		file.Visibility = *request.Params.Visibility
	}
	saved, err := h.Media.Save(ctx, file)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse{ID: saved.ID, URL: GetURL(saved.ID), ContentType: saved.ContentType, ByteSize: saved.ByteSize}, nil
}

func detectContentType(content []byte, isAudioAllowed bool) (string, error) {
	detected := mimetype.Detect(content).String()
	if _, isImage := imageFormats[detected]; isImage {
		return detected, nil
	}
	if served, isAudio := audioContentTypes[detected]; isAudio && isAudioAllowed {
		return served, nil
	}
	return "", errUnsupportedMediaType
}

func (h *Handler) checkUploadLimit(ctx context.Context, user *account.User) error {
	var uploadCount int64
	err := h.Media.db.With(ctx).Model(&Media{}).
		Where("owner_id = ? AND created_at > ?", user.ID, h.Media.now().Add(-24*time.Hour)).Count(&uploadCount).Error
	if err != nil {
		return fmt.Errorf("count uploads of user %s: %w", user.ID, err)
	}
	if uploadCount >= maxUploadsPerDay {
		return errTooManyUploads.WithRetryAfter(time.Hour)
	}
	return nil
}
