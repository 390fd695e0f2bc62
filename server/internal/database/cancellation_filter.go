package database

import (
	"context"
	"errors"
	"log/slog"
)

// cancellationFilter drops GORM's records of statements that failed because the client left or the
// server is stopping. A statement that exceeds its deadline is still logged.
type cancellationFilter struct{ slog.Handler }

func (f cancellationFilter) Enabled(ctx context.Context, level slog.Level) bool {
	return !errors.Is(ctx.Err(), context.Canceled) && f.Handler.Enabled(ctx, level)
}
