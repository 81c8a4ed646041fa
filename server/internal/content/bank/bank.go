package bank

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"jalon.app/server/internal/content"
)

// Bank is the parsed content of a directory.
type Bank struct {
	Items []Item
	// Courses holds the subjects, notes, decks and cards.
	Courses content.Batch

	files     fs.FS
	pathsByID map[string]string
	errs      []error
}

// Read parses and checks every content file of files. The error joins one error per fault.
func Read(files fs.FS) (*Bank, error) {
	var paths []string
	err := fs.WalkDir(files, ".", func(filePath string, _ fs.DirEntry, err error) error {
		if slices.Contains([]string{".yaml", ".yml", ".md"}, strings.ToLower(path.Ext(filePath))) {
			paths = append(paths, filePath)
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("list content files: %w", err)
	}
	if len(paths) == 0 {
		return nil, errors.New("the content directory holds no .yaml or .md file")
	}
	return ReadFiles(files, paths)
}

// ReadFiles parses and checks the given files. On error, the Bank holds the items that could be parsed.
func ReadFiles(files fs.FS, paths []string) (*Bank, error) {
	bank := &Bank{files: files, pathsByID: map[string]string{}}
	for _, filePath := range paths {
		if err := bank.readFile(filePath); err != nil {
			bank.errs = append(bank.errs, fmt.Errorf("%s: %w", filePath, err))
		}
	}
	bank.checkAll()
	return bank, errors.Join(bank.errs...)
}

// Batch returns the whole bank as the importer's input.
func (b *Bank) Batch() content.Batch {
	batch := b.Courses
	for _, item := range b.Items {
		item.appendTo(&batch)
	}
	return batch
}

func (b *Bank) readFile(filePath string) error {
	data, err := fs.ReadFile(b.files, filePath)
	if err != nil {
		return err
	}
	switch directory := path.Base(path.Dir(filePath)); {
	case path.Base(filePath) == subjectFileName:
		return b.readSubject(filePath, data)
	case directory == "notes":
		return b.readNote(filePath, data)
	case directory == "decks":
		return b.readDeck(filePath, data)
	default:
		return b.readQuestions(filePath, data)
	}
}

func (b *Bank) addError(filePath, id, format string, args ...any) {
	b.errs = append(b.errs, fmt.Errorf("%s: %s: %s", filePath, id, fmt.Sprintf(format, args...)))
}

func (b *Bank) registerID(filePath, id string) {
	if id == "" || strings.Trim(id, "abcdefghijklmnopqrstuvwxyz0123456789-") != "" {
		b.addError(filePath, id, "id must be made of a-z, 0-9 and -")
	}
	if otherPath, isUsed := b.pathsByID[id]; isUsed {
		b.addError(filePath, id, "id is also used in %s", otherPath)
	}
	b.pathsByID[id] = filePath
}

func decodeYAML(data []byte, target any) error {
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	err := decoder.Decode(target)
	if errors.Is(err, io.EOF) {
		return errors.New("the YAML document is empty")
	}
	return err
}
