package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/media"
)

// mp3Content is ten silent MPEG-1 Layer III frames of 417 bytes.
var mp3Content = bytes.Repeat(append([]byte("\xff\xfb\x90\x00"), make([]byte, 413)...), 10)

func encodePNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// encodeRotatedPhoto returns a 40 x 20 JPEG, white on the left, with EXIF orientation 6 and a GPS directory.
func encodeRotatedPhoto(t *testing.T) []byte {
	picture := imaging.Paste(imaging.New(40, 20, color.Black), imaging.New(20, 20, color.White), image.Point{})
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, nil))
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation 6.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // Offset of the GPS directory.
		"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00" // GPSLatitudeRef.
	return slices.Concat(content.Bytes()[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), content.Bytes()[2:])
}

func upload(client *apptest.Client, content []byte) *apptest.Response {
	return client.Upload("/media", "file.bin", content)
}

func uploadAndGet(client *apptest.Client, content []byte, query string) *apptest.Response {
	return client.Get(apptest.Decode[api.Media](upload(client, content)).URL + query).RequireSuccess()
}

func decodeImage(t *testing.T, response *apptest.Response) image.Image {
	decoded, _, err := image.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func TestC5PhotoIsStoredUpright(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	stored := decodeImage(t, uploadAndGet(student, encodeRotatedPhoto(t), ""))

	assert.Equal(t, image.Pt(20, 40), stored.Bounds().Size())
	assert.Greater(t, color.GrayModel.Convert(stored.At(10, 5)).(color.Gray).Y, uint8(200))
}

func TestC5PhotoIsStoredWithoutMetadata(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	assert.NotContains(t, string(uploadAndGet(student, encodeRotatedPhoto(t), "").Body), "Exif")
}

func TestLargeImageIsResizedTo2048Pixels(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	assert.Equal(t, image.Pt(2048, 64), decodeImage(t, uploadAndGet(student, encodePNG(t, 3200, 100), "")).Bounds().Size())
}

func TestThumbnailIs640PixelsWide(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	assert.Equal(t, image.Pt(640, 50), decodeImage(t, uploadAndGet(student, encodePNG(t, 1280, 100), "?thumbnail=true")).Bounds().Size())
}

func TestImageLimitIs5MB(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	padImage := func(size int) []byte { return append(encodePNG(t, 8, 8), make([]byte, size)...)[:size] }

	upload(student, padImage(5<<20)).RequireSuccess()
	upload(student, padImage(5<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "payloadTooLarge")
}

func TestAudioLimitIs50MB(t *testing.T) {
	editor := apptest.NewServer(t).NewUser(api.RoleEditor)
	padAudio := func(size int) []byte { return slices.Concat(mp3Content, make([]byte, size-len(mp3Content))) }

	upload(editor, padAudio(50<<20)).RequireSuccess()
	upload(editor, padAudio(51<<20)).RequireProblem(http.StatusRequestEntityTooLarge, "payloadTooLarge")
}

func TestImageAbove25MegapixelsIsRefused(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	upload(student, encodePNG(t, 5001, 5000)).RequireProblem(http.StatusUnprocessableEntity, "imageTooManyPixels")
}

func TestTruncatedImageIsRefused(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	upload(student, encodePNG(t, 200, 200)[:60]).RequireProblem(http.StatusUnprocessableEntity, "imageUnreadable")
}

func TestTypeIsReadFromContentNotFromName(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	student.Upload("/media", "photo.png", []byte("<svg/>")).RequireProblem(http.StatusUnprocessableEntity, "unsupportedMediaType")
}

func TestStudentCannotUploadAudio(t *testing.T) {
	upload(apptest.NewServer(t).NewStudent(), mp3Content).RequireProblem(http.StatusUnprocessableEntity, "unsupportedMediaType")
}

func TestAudioIsServedByRange(t *testing.T) {
	editor := apptest.NewServer(t).NewUser(api.RoleEditor)

	response := uploadAndGet(editor.WithHeader("Range", "bytes=0-2"), mp3Content, "")

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "bytes 0-2/4170", response.Header.Get("Content-Range"))
	assert.Equal(t, []byte{0xff, 0xfb, 0x90}, response.Body)
}

func TestRangePastTheEndIsRefused(t *testing.T) {
	editor := apptest.NewServer(t).NewUser(api.RoleEditor)
	url := apptest.Decode[api.Media](upload(editor, mp3Content)).URL

	editor.WithHeader("Range", "bytes=5000-").Get(url).RequireProblem(http.StatusRequestedRangeNotSatisfiable, "invalidRange")
}

func TestPrivateFileIsHiddenFromOthers(t *testing.T) {
	server := apptest.NewServer(t)
	url := server.NewStudent().UploadImage(api.MediaVisibilityPrivate)

	for _, other := range []*apptest.Client{server.NewClient(""), server.NewStudent(), server.NewUser(api.RoleEditor)} {
		other.Get(url).RequireProblem(http.StatusNotFound, "notFound")
	}
}

func TestPublicFileNeedsNoToken(t *testing.T) {
	server := apptest.NewServer(t)
	url := server.NewStudent().UploadImage(api.MediaVisibilityPublic)

	assert.Equal(t, "image/png", server.NewClient("").Get(url).Header.Get("Content-Type"))
}

func TestReferenceToAnotherUsersImageIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	url := server.NewStudent().UploadImage(api.MediaVisibilityPublic)

	err := server.Media.CheckOwnImages(t.Context(), "imageUrls", server.NewStudent().User.ID, api.MediaVisibilityPublic, url)

	assert.ErrorContains(t, err, "imageUrls must hold public images that the caller uploaded")
}

func TestJobRemovesDeletedFilesFromTheStore(t *testing.T) {
	server := apptest.NewServer(t)
	id, _ := media.ParseURL(server.NewStudent().UploadImage(api.MediaVisibilityPublic))
	require.NoError(t, server.Media.Delete(t.Context(), id))

	server.MustRunJob("media:remove-deleted")

	keys, err := server.StandIns.Store.ListKeys()
	require.NoError(t, err)
	assert.Empty(t, keys)
}
