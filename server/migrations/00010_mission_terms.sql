-- +goose Up
-- The target, points and activation of each earlier revision, oldest first; null for revision 1.
ALTER TABLE missions ADD COLUMN previous_terms jsonb;

-- +goose Down
ALTER TABLE missions DROP COLUMN previous_terms;
