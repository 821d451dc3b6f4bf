// Package api holds the models generated from api/openapi.yaml, socket messages included.
// Each subpackage holds the strict Gin server and the models of one OpenAPI tag.
package api

//go:generate go tool oapi-codegen -config models.yaml ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags health -package healthapi -o healthapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags device -package deviceapi -o deviceapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags room -package roomapi -o roomapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags entitlement -package entitlementapi -o entitlementapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags resort -package resortapi -o resortapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags waittime -package waittimeapi -o waittimeapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags powder -package powderapi -o powderapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags guide -package guideapi -o guideapi/api.gen.go ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml -include-tags broadcast -package broadcastapi -o broadcastapi/api.gen.go ../../api/openapi.yaml
