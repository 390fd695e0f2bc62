package measurement

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
)

const (
	// sniffLength is the number of bytes that http.DetectContentType considers.
	sniffLength = 512
	// unattachedFileLifetime is far longer than any upload request may take.
	unattachedFileLifetime = time.Hour
)

// FileStore keeps attached files in the upload directory. Every file on disk has a row in either
// measurement_files or file_deletions, so that neither a crash nor a disk error leaves one behind.
type FileStore struct {
	db        *gorm.DB
	clock     clock.Clock
	logger    *slog.Logger
	directory string
}

// NewFileStore returns a FileStore on directory, which is created with the first file.
func NewFileStore(db *gorm.DB, clock clock.Clock, logger *slog.Logger, directory string) *FileStore {
	return &FileStore{db: db, clock: clock, logger: logger, directory: directory}
}

// SaveFile streams content to disk. field names the file in errors, and a read error of content
// must be an *apperror.Error. The file stays queued for deletion until an upload attaches it.
func (s *FileStore) SaveFile(ctx context.Context, field, uploadedName string, content io.Reader) (File, error) {
	reader := bufio.NewReader(io.LimitReader(content, maxFileBytes+1))
	prefix, err := reader.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return File{}, err
	}
	contentType := http.DetectContentType(prefix)
	if _, isAccepted := fileExtensions[contentType]; !isAccepted {
		return File{}, apperror.New(apperror.FileTypeUnsupported, "%s has content of type %s; expected PDF, PNG or JPEG", field, contentType).
			WithField(field)
	}

	file := File{ID: uuid.New(), Name: buildDisplayName(uploadedName, contentType), ContentType: contentType}
	err = s.db.WithContext(ctx).Exec(`INSERT INTO file_deletions (file_id, due_at) VALUES (?, ?)`,
		file.ID, s.clock.Now().Add(unattachedFileLifetime)).Error
	if err != nil {
		return File{}, fmt.Errorf("register file %s: %w", file.ID, err)
	}
	file.SizeBytes, err = s.writeFile(file.ID, reader)
	switch {
	case err != nil && apperror.GetCode(err) == "":
		err = apperror.New(apperror.ServiceUnavailable, "%s could not be stored; retry later", field).WithCause(err)
	case err == nil && file.SizeBytes > maxFileBytes:
		err = apperror.New(apperror.RequestTooLarge, "%s exceeds %d bytes", field, maxFileBytes).WithField(field)
	}
	if err != nil {
		s.DiscardUnattachedFiles(ctx, []File{file})
		return File{}, err
	}
	return file, nil
}

// writeFile syncs the file and its directory, because a station deletes its copy once it has the id.
func (s *FileStore) writeFile(fileID uuid.UUID, content io.Reader) (sizeBytes int64, err error) {
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return 0, err
	}
	output, err := os.OpenFile(s.buildPath(fileID), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, err
	}
	sizeBytes, err = io.Copy(output, content)
	if err = errors.Join(err, output.Sync(), output.Close()); err != nil {
		return 0, err
	}
	directory, err := os.Open(s.directory)
	if err != nil {
		return 0, err
	}
	return sizeBytes, errors.Join(directory.Sync(), directory.Close())
}

// OpenFile returns an attached file and its content, which the caller closes.
func (s *FileStore) OpenFile(ctx context.Context, fileID uuid.UUID) (File, io.ReadSeekCloser, error) {
	var file File
	err := s.db.WithContext(ctx).Where("id = ?", fileID).Take(&file).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return File{}, nil, apperror.New(apperror.NotFound, "file %s does not exist", fileID)
	}
	if err != nil {
		return File{}, nil, fmt.Errorf("read file %s: %w", fileID, err)
	}
	content, err := os.Open(s.buildPath(fileID))
	if err != nil {
		return File{}, nil, apperror.New(apperror.ServiceUnavailable, "file %s could not be read; retry later", fileID).WithCause(err)
	}
	return file, content, nil
}

// DiscardUnattachedFiles removes those of files that no upload has attached, also when the request
// was cancelled. What it fails to remove before the deadline of ctx is left to RemoveQueuedFiles.
func (s *FileStore) DiscardUnattachedFiles(ctx context.Context, files []File) {
	if len(files) == 0 {
		return
	}
	removalContext := context.WithoutCancel(ctx)
	if deadline, ok := ctx.Deadline(); ok {
		var cancel context.CancelFunc
		removalContext, cancel = context.WithDeadline(removalContext, deadline)
		defer cancel()
	}
	s.logFailure(ctx, s.removeFiles(removalContext, "file_id IN ?", listFileIDs(files)))
}

// RemoveQueuedFiles removes the files of deleted sessions and accounts, and of interrupted uploads.
func (s *FileStore) RemoveQueuedFiles(ctx context.Context) error {
	return s.removeFiles(ctx, "due_at <= ?", s.clock.Now())
}

// TryRemoveQueuedFiles is RemoveQueuedFiles for a request that has already committed.
func (s *FileStore) TryRemoveQueuedFiles(ctx context.Context) {
	s.logFailure(ctx, s.RemoveQueuedFiles(ctx))
}

// removeFiles skips locked rows: an upload that is still committing is about to attach those files.
func (s *FileStore) removeFiles(ctx context.Context, condition string, argument any) error {
	var diskErrors []error
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var fileIDs []uuid.UUID
		err := tx.Raw(`SELECT file_id FROM file_deletions WHERE `+condition+` FOR UPDATE SKIP LOCKED`, argument).Find(&fileIDs).Error
		if err != nil || len(fileIDs) == 0 {
			return err
		}
		removedIDs := make([]uuid.UUID, 0, len(fileIDs))
		for _, fileID := range fileIDs {
			if err := os.Remove(s.buildPath(fileID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				diskErrors = append(diskErrors, err)
				continue
			}
			removedIDs = append(removedIDs, fileID)
		}
		return tx.Exec(`DELETE FROM file_deletions WHERE file_id IN (SELECT CAST(json_array_elements_text(?) AS uuid))`,
			jsonValue{removedIDs}).Error
	})
	return errors.Join(append(diskErrors, err)...)
}

func (s *FileStore) logFailure(ctx context.Context, err error) {
	if err != nil {
		s.logger.WarnContext(ctx, "file removal failed and stays queued", "error", err)
	}
}

func (s *FileStore) buildPath(fileID uuid.UUID) string {
	return filepath.Join(s.directory, fileID.String())
}
