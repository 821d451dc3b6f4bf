package httpapi

import (
	"context"
	"errors"
	"math"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/logging"
)

// WriteError ends the request with err's code. An error without a code is logged, and its text is not sent.
func WriteError(c *gin.Context, err error) {
	coded, ok := errors.AsType[*apierror.Error](err)
	if !ok {
		c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
		coded = classifyError(err)
	}
	body := api.Error{Code: coded.Code, Message: coded.Message}
	if coded.RetryAfter > 0 {
		body.RetryAfterS = new(int(math.Ceil(coded.RetryAfter.Seconds())))
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterS))
	}
	c.AbortWithStatusJSON(coded.Status, body)
}

func classifyError(err error) *apierror.Error {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if isConnectError || errors.Is(err, context.DeadlineExceeded) {
		return apierror.ErrUnavailable
	}
	return apierror.ErrInternal
}

func writePanic(c *gin.Context, recovered any) {
	WriteError(c, logging.NewPanicError(recovered))
}
