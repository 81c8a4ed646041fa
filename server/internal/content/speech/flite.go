package speech

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"os/exec"
	"strconv"
)

const (
	bitRateKbps   = 32
	wavHeaderSize = 44
)

// FliteEngine is the Engine that runs the flite and ffmpeg programs.
type FliteEngine struct{}

// NewFliteEngine fails if flite or ffmpeg is not on PATH.
func NewFliteEngine() (FliteEngine, error) {
	for _, program := range []string{"flite", "ffmpeg"} {
		if _, err := exec.LookPath(program); err != nil {
			return FliteEngine{}, fmt.Errorf("rendering audio needs %s on PATH: install the %s package", program, program)
		}
	}
	return FliteEngine{}, nil
}

// SynthesizeSentence implements Engine.
func (FliteEngine) SynthesizeSentence(ctx context.Context, voice, sentence string) ([]int16, error) {
	wav, err := runProgram(ctx, nil, "flite", "-voice", voice, "-t", sentence, "-o", "/dev/stdout")
	if err != nil {
		return nil, err
	}
	// flite falls back to an 8 kHz voice, silently, when the requested one is missing.
	const sampleRateOffset = 24
	if len(wav) < wavHeaderSize || binary.LittleEndian.Uint32(wav[sampleRateOffset:]) != SampleRate {
		return nil, fmt.Errorf("flite returned no %d Hz audio: check that `flite -lv` lists voice %s", SampleRate, voice)
	}
	samples := make([]int16, (len(wav)-wavHeaderSize)/2)
	_, err = binary.Decode(wav[wavHeaderSize:], binary.LittleEndian, samples)
	return samples, err
}

// EncodeMP3 implements Engine. The file has a constant bit rate and no tags, which MeasureDurationMs relies on.
func (FliteEngine) EncodeMP3(ctx context.Context, samples []int16) ([]byte, error) {
	pcm, err := binary.Append(nil, binary.LittleEndian, samples)
	if err != nil {
		return nil, err
	}
	return runProgram(ctx, pcm, "ffmpeg", "-loglevel", "error",
		"-f", "s16le", "-ar", strconv.Itoa(SampleRate), "-ac", "1", "-i", "pipe:0",
		"-codec:a", "libmp3lame", "-b:a", strconv.Itoa(bitRateKbps)+"k", "-compression_level", "7",
		"-write_xing", "0", "-id3v2_version", "0", "-flush_packets", "0", "-f", "mp3", "pipe:1")
}

// MeasureDurationMs returns the duration of a file from EncodeMP3.
func MeasureDurationMs(mp3 []byte) int {
	return len(mp3) * 8 / bitRateKbps
}

func runProgram(ctx context.Context, input []byte, program string, args ...string) ([]byte, error) {
	var stderr bytes.Buffer
	command := exec.CommandContext(ctx, program, args...)
	command.Stdin, command.Stderr = bytes.NewReader(input), &stderr
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", program, err, bytes.TrimSpace(stderr.Bytes()))
	}
	return output, nil
}
