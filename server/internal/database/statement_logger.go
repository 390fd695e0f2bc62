package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = 500 * time.Millisecond

func init() {
	// Scan logs through a recorder that ignores the logger's ParamsFilter.
	gormlogger.RecorderParamsFilter = statementLogger{}.ParamsFilter
}

// statementLogger logs failed and slow statements, without their parameter values.
type statementLogger struct{ gormlogger.Interface }

func newStatementLogger(logger *slog.Logger) statementLogger {
	return statementLogger{gormlogger.NewSlogLogger(slog.New(cancellationFilter{logger.Handler()}), gormlogger.Config{
		LogLevel:                  gormlogger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace skips GORM's slog logger when it can, because that formats a statement before it checks the level.
func (l statementLogger) Trace(ctx context.Context, startTime time.Time, formatStatement func() (string, int64), err error) {
	if err != nil || time.Since(startTime) > slowQueryThreshold {
		l.Interface.Trace(ctx, startTime, formatStatement, err)
	}
}

// ParamsFilter implements gorm.ParamsFilter.
func (statementLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}
