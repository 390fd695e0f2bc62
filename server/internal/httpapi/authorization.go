package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/auth"
)

const identityKey = "identity"

// authorizeRequest enforces the operation's access level before the body is read.
func (h *Handler) authorizeRequest(c *gin.Context) error {
	access := getOperation(c).access
	if access == accessPublic {
		return nil
	}
	if access == accessStation {
		return h.authenticateStation(c)
	}
	identity, err := h.AuthSessions.Authenticate(c.Request.Context(), readBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(identityKey, identity)
	return checkAccess(identity.User, access)
}

func readBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func checkAccess(user account.User, access accessLevel) error {
	switch {
	case access >= accessConsented && !user.HasConsents():
		return apperror.New(apperror.DisclaimerRequired, "POST /me/consents must precede this request")
	case access >= accessMember && !user.HasProfile():
		return apperror.New(apperror.ProfileRequired, "PUT /me/profile must precede this request")
	case access >= accessOperator && user.Role != account.RoleOperator:
		return apperror.New(apperror.OperatorRequired, "this request needs role operator, got %s", user.Role)
	default:
		return nil
	}
}

func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey).(auth.Identity)
}

// getUser returns the caller of an operation that takes a bearer token.
func getUser(ctx context.Context) account.User {
	return getIdentity(ctx).User
}
