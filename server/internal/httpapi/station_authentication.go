package httpapi

import (
	"github.com/gin-gonic/gin"

	"jaeda/internal/apperror"
)

// authenticateStation checks X-Station-Key before the body is read.
func (h *Handler) authenticateStation(_ *gin.Context) error {
	return apperror.New(apperror.StationKeyInvalid, "header X-Station-Key does not belong to a station")
}
