package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"yamabiko/server/api"
	"yamabiko/server/internal/apierror"
)

const (
	defaultMaxBodyBytes = 64 << 10
	handlerTimeout      = 15 * time.Second
)

// LoadSpec returns the parsed OpenAPI document. Callers must not modify it.
var LoadSpec = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		panic(fmt.Sprintf("parse embedded openapi.yaml: %v", err))
	}
	return spec
})

// loadRoutes indexes the operations by method and Gin path, such as "GET /rooms/:code/route".
var loadRoutes = sync.OnceValue(func() map[string]*routers.Route {
	spec := LoadSpec()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return routes
})

// checkRequest authenticates before it reads the body, so an anonymous client cannot upload a large one.
func (r *Router) checkRequest(c *gin.Context) {
	route, ok := loadRoutes()[c.Request.Method+" "+c.FullPath()]
	if !ok {
		WriteError(c, fmt.Errorf("route %s is not in openapi.yaml", c.FullPath()))
		return
	}
	ctx, err := r.authenticate(c.Request, route.Operation)
	if err == nil {
		err = bufferBody(c, route.Operation)
	}
	if err == nil {
		err = validateRequest(c, route)
	}
	if err != nil {
		WriteError(c, err)
		return
	}

	request := c.Request
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	c.Request = request.WithContext(ctx)
	c.Next()
	c.Request = request
}

// authenticate accepts a bearer token of any one of the operation's security schemes, and otherwise
// returns the first scheme's error.
func (r *Router) authenticate(request *http.Request, operation *openapi3.Operation) (context.Context, error) {
	if operation.Security == nil || len(*operation.Security) == 0 {
		return request.Context(), nil
	}
	bearerToken := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
	var errs []error
	for _, requirement := range *operation.Security {
		for schemeName := range requirement {
			authenticator, ok := r.authenticators[schemeName]
			if !ok {
				return nil, fmt.Errorf("security scheme %s has no authenticator", schemeName)
			}
			ctx, err := authenticator(request.Context(), bearerToken)
			if err == nil {
				return ctx, nil
			}
			errs = append(errs, err)
		}
	}
	return nil, cmp.Or(append(errs, apierror.ErrUnauthorized)...)
}

func bufferBody(c *gin.Context, operation *openapi3.Operation) error {
	maxBytes := int64(defaultMaxBodyBytes)
	if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		maxBytes = int64(limit)
	}
	if c.Request.ContentLength == 0 {
		return nil
	}
	if c.Request.ContentLength > maxBytes {
		return newBodyTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxBytes+1))
	if err != nil {
		return apierror.NewInvalidRequest("request body is incomplete")
	}
	if int64(len(body)) > maxBytes {
		return newBodyTooLargeError(maxBytes)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func newBodyTooLargeError(maxBytes int64) error {
	return apierror.New(http.StatusRequestEntityTooLarge, "body_too_large",
		fmt.Sprintf("request body exceeds %d bytes", maxBytes))
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	body := route.Operation.RequestBody
	options := &openapi3filter.Options{
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		// The handler then binds the validated value, and not a second, case-insensitive decoding of the body.
		KeepValidatedValue: true,
		// A binary body has no schema to check; its handler validates the content.
		ExcludeRequestBody: body == nil || body.Value.Content.Get(gin.MIMEJSON) == nil,
	}
	options.WithCustomSchemaErrorFunc(DescribeSchemaError)
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: route, Options: options,
	})
	if err != nil {
		return apierror.NewInvalidRequest("%v", err)
	}
	return nil
}

// DescribeSchemaError names the invalid field and the violated rule, without the schema or the value.
func DescribeSchemaError(err *openapi3.SchemaError) string {
	return "/" + strings.Join(err.JSONPointer(), "/") + ": " + err.Reason
}
