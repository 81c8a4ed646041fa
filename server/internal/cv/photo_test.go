package cv_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/cv/cvtest"
)

// createSidewaysPhoto returns a JPEG with a GPS tag, whose red left half is its top under EXIF orientation 6.
func createSidewaysPhoto(t *testing.T) []byte {
	picture := imaging.Paste(imaging.New(400, 300, color.RGBA{B: 255, A: 255}), imaging.New(200, 300, color.RGBA{R: 255, A: 255}), image.Point{})
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, picture, imaging.JPEG))
	exif := []byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // Offset of the GPS directory.
		"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00") // GPSLatitudeRef.
	return slices.Concat(encoded.Bytes()[:2], []byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, encoded.Bytes()[2:])
}

func TestC5SidewaysPhotoIsUprightInThePDFAndHasNoMetadata(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	content := cvtest.NewTypicalContent()
	content.PhotoURL = new(apptest.Decode[api.Media](student.Upload("/media", "photo.jpg", createSidewaysPhoto(t))).URL)

	document := student.Get(*createCV(student, content).PdfURL).RequireSuccess().Body

	file := writePDF(t, document)
	page, err := png.Decode(strings.NewReader(file.runTool("pdftoppm", "-png", "-r", "72", file.path)))
	require.NoError(t, err)
	topRed, _, topBlue, _ := page.At(503, 40).RGBA()
	bottomRed, _, bottomBlue, _ := page.At(503, 92).RGBA()
	assert.Greater(t, topRed, topBlue+0x8000)
	assert.Greater(t, bottomBlue, bottomRed+0x8000)
	assert.NotContains(t, string(document), "Exif")
	assert.NotContains(t, string(student.Get(*content.PhotoURL).RequireSuccess().Body), "Exif")
}

func TestPhotoMustBeTheCallersPrivateUpload(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	for _, url := range []string{server.NewStudent().UploadImage(api.MediaVisibilityPrivate), student.UploadImage(api.MediaVisibilityPublic), "photo.jpg"} {
		content := cvtest.NewMinimalContent()
		content.PhotoURL = &url

		student.Post("/cvs", content).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
	}
}

func TestPhotoIsDeletedThirtyDaysAfterItsLastUse(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	content := cvtest.NewMinimalContent()
	content.PhotoURL = new(student.UploadImage(api.MediaVisibilityPrivate))
	student.Put(getPath(createCV(student, content)), newUpdate("Without photo", 1, nil)).RequireSuccess()

	server.Clock.Advance(29 * 24 * time.Hour)
	server.MustRunJob("cv:delete-unused-photos")
	require.Equal(t, 1, server.CountRows("media"))
	server.Clock.Advance(24 * time.Hour)
	server.MustRunJob("cv:delete-unused-photos")

	assert.Zero(t, server.CountRows("media"))
}

func TestDeletingACVKeepsOnlyThePhotoThatItsDuplicateUses(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	shared, single := cvtest.NewMinimalContent(), cvtest.NewMinimalContent()
	shared.PhotoURL = new(student.UploadImage(api.MediaVisibilityPrivate))
	single.PhotoURL = new(student.UploadImage(api.MediaVisibilityPrivate))
	createCV(student, shared)
	student.Delete(getPath(createCV(student, shared))).RequireSuccess()
	student.Delete(getPath(createCV(student, single))).RequireSuccess()

	server.Clock.Advance(30 * 24 * time.Hour)
	server.MustRunJob("cv:delete-unused-photos")

	var remainingURLs []string
	require.NoError(t, server.Query().Raw("SELECT '/media/' || id FROM media").Scan(&remainingURLs).Error)
	assert.Equal(t, []string{*shared.PhotoURL}, remainingURLs)
}
