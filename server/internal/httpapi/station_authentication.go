package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"jaeda/internal/apperror"
)

const stationIDKey = "stationID"

// authenticateStation checks X-Station-Key before the body is read.
func (h *Handler) authenticateStation(c *gin.Context) error {
	stationID, err := h.Stations.AuthenticateKey(c.Request.Context(), c.GetHeader("X-Station-Key"))
	if err != nil {
		return err
	}
	c.Set(stationIDKey, stationID)
	return nil
}

// checkStationID refuses a request body that names another station than the key's.
func checkStationID(ctx context.Context, stationID uuid.UUID) error {
	if ctx.Value(stationIDKey) != stationID {
		return apperror.New(apperror.StationKeyInvalid, "header X-Station-Key does not belong to stationId %s", stationID).
			WithField("stationId")
	}
	return nil
}
