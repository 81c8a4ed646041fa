package standin

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"jalon.app/server/internal/objectstore"
)

const bucketName = "jalon"

// Store is an S3-compatible server on a free loopback port.
type Store struct {
	Config objectstore.Config

	backend gofakes3.Backend
	server  *httptest.Server
}

// StartStore keeps objects under directory, or in memory if directory is "".
func StartStore(directory string) (*Store, error) {
	backend, err := newStoreBackend(directory)
	if err != nil {
		return nil, fmt.Errorf("open object directory %s: %w", directory, err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %s: %w", bucketName, err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	config := objectstore.Config{Endpoint: server.URL, Region: "local", Bucket: bucketName, AccessKeyID: "local", SecretAccessKey: "local"}
	return &Store{Config: config, backend: backend, server: server}, nil
}

func newStoreBackend(directory string) (gofakes3.Backend, error) {
	if directory == "" {
		return s3mem.New(), nil
	}
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	return s3afero.MultiBucket(files)
}

// Close stops the server.
func (s *Store) Close() {
	s.server.Close()
}

// ListKeys returns the key of every stored object.
func (s *Store) ListKeys() ([]string, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, fmt.Errorf("list bucket %s: %w", bucketName, err)
	}
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}
