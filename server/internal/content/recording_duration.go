package content

import (
	"bytes"
	"encoding/binary"
)

// measureRecordingMs returns the duration of an MP3 or M4A file, or 0 if the file does not state it.
func measureRecordingMs(contentType string, data []byte) int {
	if contentType == "audio/mpeg" {
		return measureMP3Ms(data)
	}
	// The movie header holds a version, two timestamps, the time scale and the duration.
	header := findBox(findBox(data, "moov"), "mvhd")
	var timeScale, duration float64
	switch {
	case len(header) >= 20 && header[0] == 0:
		timeScale, duration = float64(binary.BigEndian.Uint32(header[12:])), float64(binary.BigEndian.Uint32(header[16:]))
	case len(header) >= 32:
		timeScale, duration = float64(binary.BigEndian.Uint32(header[20:])), float64(binary.BigEndian.Uint64(header[24:]))
	}
	const maxDurationSeconds = 24 * 60 * 60
	if timeScale == 0 || duration/timeScale > maxDurationSeconds {
		return 0
	}
	return int(1000 * duration / timeScale)
}

// findBox returns the payload of the first MP4 box with the given name, or nil.
func findBox(data []byte, name string) []byte {
	for len(data) >= 16 {
		size, headerSize := uint64(binary.BigEndian.Uint32(data)), uint64(8)
		if size == 1 {
			size, headerSize = binary.BigEndian.Uint64(data[8:]), 16
		}
		if size < headerSize || size > uint64(len(data)) {
			return nil
		}
		if string(data[4:8]) == name {
			return data[headerSize:size]
		}
		data = data[size:]
	}
	return nil
}

// measureMP3Ms sums the Layer III frames, since the bit rate can vary.
func measureMP3Ms(data []byte) int {
	offset := 0
	if len(data) >= 10 && bytes.HasPrefix(data, []byte("ID3")) {
		offset = 10 + (int(data[6])<<21 | int(data[7])<<14 | int(data[8])<<7 | int(data[9]))
	}
	seconds := 0.0
	for offset+4 <= len(data) {
		frameSize, frameSeconds := parseMP3Frame(data[offset:])
		offset, seconds = offset+max(frameSize, 1), seconds+frameSeconds
	}
	return int(1000 * seconds)
}

// parseMP3Frame returns zeros unless header starts a Layer III frame.
func parseMP3Frame(header []byte) (size int, seconds float64) {
	version, bitRateIndex, sampleRateIndex := header[1]>>3&3, header[2]>>4, header[2]>>2&3
	if header[0] != 0xFF || header[1]&0xE6 != 0xE2 || version == 1 || bitRateIndex == 0 || bitRateIndex == 15 || sampleRateIndex == 3 {
		return 0, 0
	}
	sampleRate := [...]int{44100, 48000, 32000}[sampleRateIndex] / [...]int{4, 0, 2, 1}[version]
	sampleCount, kilobitRates := 576, [...]int{0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160}
	if isMPEG1 := version == 3; isMPEG1 {
		sampleCount, kilobitRates = 1152, [...]int{0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320}
	}
	paddingSize := int(header[2] >> 1 & 1)
	return sampleCount/8*kilobitRates[bitRateIndex]*1000/sampleRate + paddingSize, float64(sampleCount) / float64(sampleRate)
}
