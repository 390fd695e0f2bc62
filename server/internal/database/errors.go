package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes, from appendix A of the PostgreSQL manual.
const (
	uniqueViolationCode        = "23505"
	connectionExceptionClass   = "08"
	transactionRollbackClass   = "40"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// stalePlanRoutine reports a prepared statement whose columns a migration has changed, which has
// no SQLSTATE of its own. pgx then prepares the statement again.
const stalePlanRoutine = "RevalidateCachedQuery"

// IsUniqueViolation reports whether err violates the named unique constraint.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraintName
}

// IsUnavailable reports whether err is a transient database failure, after
// which the same request may succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Routine == stalePlanRoutine ||
			strings.HasPrefix(pgError.Code, connectionExceptionClass) ||
			strings.HasPrefix(pgError.Code, transactionRollbackClass) ||
			strings.HasPrefix(pgError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(pgError.Code, operatorInterventionClass)
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
