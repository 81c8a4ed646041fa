package content

import (
	"bytes"
	"encoding/binary"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// buildMP3 returns frames of 24 ms: MPEG-1, 128 kbit/s, 48 kHz.
func buildMP3(frameCount int) []byte {
	return bytes.Repeat(append([]byte{0xFF, 0xFB, 0x94, 0}, make([]byte, 380)...), frameCount)
}

func buildBox(name string, payload []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(name), payload)
}

func buildM4A(timeScale, duration uint32) []byte {
	header := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(make([]byte, 12), timeScale), duration)
	return slices.Concat(buildBox("ftyp", []byte("M4A ")), buildBox("moov", buildBox("mvhd", header)))
}

func TestMP3DurationSkipsTheTag(t *testing.T) {
	tag := append([]byte("ID3\x04\x00\x00\x00\x00\x03\x00"), buildMP3(1)...)

	assert.InDelta(t, 2400, measureRecordingMs("audio/mpeg", append(tag, buildMP3(100)...)), 1)
}

func TestM4ADurationComesFromTheMovieHeader(t *testing.T) {
	assert.Equal(t, 2500, measureRecordingMs("audio/mp4", buildM4A(600, 1500)))
}

func FuzzRecordingDurationIsNeverNegative(f *testing.F) {
	f.Add(buildMP3(2))
	f.Add(buildM4A(600, 1500))
	f.Fuzz(func(t *testing.T, data []byte) {
		assert.GreaterOrEqual(t, measureRecordingMs("audio/mpeg", data), 0)
		assert.GreaterOrEqual(t, measureRecordingMs("audio/mp4", data), 0)
	})
}
