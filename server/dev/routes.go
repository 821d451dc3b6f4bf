package main

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
)

// allowCrossOrigin lets the browser preview, which the bundler serves from another port, call the API.
func allowCrossOrigin(c *gin.Context) {
	c.Header("Access-Control-Allow-Origin", "*")
	c.Header("Access-Control-Expose-Headers", "*")
	if c.Request.Method == http.MethodOptions {
		c.Header("Access-Control-Allow-Methods", "*")
		c.Header("Access-Control-Allow-Headers", "Authorization, *")
		c.AbortWithStatus(http.StatusNoContent)
	}
}

// handleCommand returns a control route that decodes a JSON body, runs command and responds with 204.
func handleCommand[T any](command func(ctx context.Context, request T) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request T
		if err := c.ShouldBindJSON(&request); err != nil {
			httpapi.WriteError(c, apierror.NewInvalidRequest("%v", err))
			return
		}
		if err := command(c.Request.Context(), request); err != nil {
			httpapi.WriteError(c, err)
			return
		}
		c.Status(http.StatusNoContent)
	}
}
