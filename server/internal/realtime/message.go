package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/httpapi"
)

// The message types of ClientMessages and ServerMessages in openapi.yaml.
const (
	typeJoin         = "join"
	typeMute         = "mute"
	typePtt          = "ptt"
	typeStatus       = "status"
	typeMuteAll      = "muteAll"
	typeLoc          = "loc"
	typeLocBatch     = "locBatch"
	typeRec          = "rec"
	typeRemoveMember = "removeMember"
	typeLeave        = "leave"

	typeJoinAccepted    = "joinAccepted"
	typeRequestRejected = "requestRejected"
	typeRoomUpdated     = "roomUpdated"
	typeMemberUpdated   = "memberUpdated"
	typeMemberRemoved   = "memberRemoved"
	typeLocAck          = "locAck"
)

// message is a text frame. A parsed one holds its payload in encoding/json's generic form.
type message struct {
	Type    string `json:"type"`
	Payload any    `json:"payload"`
}

// rejection is an error that the client receives as requestRejected.
type rejection api.RequestRejectedPayload

func newRejection(reason api.RejectionReason, format string, args ...any) *rejection {
	return &rejection{Reason: reason, Message: fmt.Sprintf(format, args...)}
}

func (r *rejection) Error() string {
	return string(r.Reason) + ": " + r.Message
}

func parseMessage(data []byte) (message, error) {
	var parsed message
	decoder := json.NewDecoder(bytes.NewReader(data))
	// A large integer that was decoded as float64 would not bind to an int64 field.
	decoder.UseNumber()
	if err := decoder.Decode(&parsed); err != nil {
		return message{}, newRejection(api.RejectionReasonInvalidMessage, "frame is not a JSON object with a type")
	}
	if parsed.Payload == nil {
		parsed.Payload = map[string]any{}
	}
	return parsed, nil
}

// getPayloadSchema returns the OpenAPI schema of a client message type.
func getPayloadSchema(messageType string) *openapi3.Schema {
	return httpapi.LoadSpec().Components.Schemas["ClientMessages"].Value.Properties[messageType].Value
}

// decodePayload validates the payload against its schema and returns it as a T.
func decodePayload[T any](received message) (T, error) {
	if err := validateValue(getPayloadSchema(received.Type), received.Payload); err != nil {
		return *new(T), newRejection(api.RejectionReasonInvalidMessage, "%v", err)
	}
	return bindValue[T](received.Payload)
}

func validateValue(schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return errors.New(httpapi.DescribeSchemaError(schemaErr))
	}
	return err
}

// bindValue matches property names exactly. json.Unmarshal would also accept "STATE" for "state", which the
// schema has not validated.
func bindValue[T any](value any) (T, error) {
	var bound T
	if err := runtime.BindJSONValue(value, &bound); err != nil {
		return bound, newRejection(api.RejectionReasonInvalidMessage, "%v", err)
	}
	return bound, nil
}

func encodeMessage(messageType string, payload any) []byte {
	data, err := json.Marshal(message{Type: messageType, Payload: payload})
	if err != nil {
		panic(fmt.Sprintf("encode %s: %v", messageType, err))
	}
	return data
}

func getValueOr[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
