// Package api embeds the OpenAPI document, the contract between the server and the app.
package api

import _ "embed"

// Spec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte
