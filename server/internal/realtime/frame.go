package realtime

import (
	"encoding/binary"
	"errors"
	"fmt"
)

// The binary frame types of docs/protocol.md.
const (
	frameTypePing         = 0x01
	frameTypePong         = 0x02
	frameTypeAck          = 0x03
	frameTypeVoice        = 0x04
	frameTypeRelayedVoice = 0x05
)

const (
	pingFrameBytes   = 5
	ackFrameBytes    = 3
	voiceHeaderBytes = 7
	maxVoicePackets  = 3

	voiceFlagEndsTalkSpurt = 0x01
)

// clientFrame is a parsed binary frame. Which fields are set depends on frameType.
type clientFrame struct {
	frameType  byte
	pingID     uint16
	voiceCount uint16
	// voiceBody aliases the parsed data.
	voiceBody []byte
}

func (f clientFrame) endsTalkSpurt() bool {
	return f.voiceBody[0]&voiceFlagEndsTalkSpurt != 0
}

func parseClientFrame(data []byte) (clientFrame, error) {
	if len(data) == 0 {
		return clientFrame{}, errors.New("binary frame is empty")
	}
	frame := clientFrame{frameType: data[0]}
	switch {
	case frame.frameType == frameTypeVoice && isValidVoiceBody(data[1:]):
		frame.voiceBody = data[1:]
	case frame.frameType == frameTypePing && len(data) == pingFrameBytes:
		frame.pingID = binary.BigEndian.Uint16(data[1:])
		frame.voiceCount = binary.BigEndian.Uint16(data[3:])
	case frame.frameType == frameTypeAck && len(data) == ackFrameBytes:
		frame.voiceCount = binary.BigEndian.Uint16(data[1:])
	default:
		return clientFrame{}, fmt.Errorf("binary frame of type %#02x and %d bytes is malformed", data[0], len(data))
	}
	return frame, nil
}

// isValidVoiceBody reports whether body is a header followed by exactly one to three non-empty packets.
func isValidVoiceBody(body []byte) bool {
	offset := voiceHeaderBytes
	for range maxVoicePackets {
		if offset >= len(body) || body[offset] == 0 {
			return false
		}
		offset += 1 + int(body[offset])
		if offset == len(body) {
			return true
		}
	}
	return false
}

func encodePong(pingID, voiceCount uint16, serverTimeMs int64) []byte {
	frame := binary.BigEndian.AppendUint16([]byte{frameTypePong}, pingID)
	frame = binary.BigEndian.AppendUint16(frame, voiceCount)
	return binary.BigEndian.AppendUint64(frame, uint64(serverTimeMs))
}

func encodeAck(voiceCount uint16) []byte {
	return binary.BigEndian.AppendUint16([]byte{frameTypeAck}, voiceCount)
}

func encodeRelayedVoice(voiceID uint8, voiceBody []byte) []byte {
	frame := make([]byte, 0, 2+len(voiceBody))
	return append(append(frame, frameTypeRelayedVoice, voiceID), voiceBody...)
}
