package bank

import (
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/content"
)

const subjectFileName = "subject.yaml"

type subjectFile struct {
	ID    string `yaml:"id"`
	Name  string `yaml:"name"`
	Order int    `yaml:"order"`
	Icon  string `yaml:"icon"`
}

type noteFrontMatter struct {
	ID    string           `yaml:"id"`
	Kind  content.NoteKind `yaml:"kind"`
	Title string           `yaml:"title"`
	Sheet string           `yaml:"sheet"`
	Deck  string           `yaml:"deck"`
}

type deckFile struct {
	ID    string      `yaml:"id"`
	Title string      `yaml:"title"`
	Cards []cardEntry `yaml:"cards"`
}

type cardEntry struct {
	ID    string `yaml:"id"`
	Front string `yaml:"front"`
	Back  string `yaml:"back"`
}

func (b *Bank) readSubject(filePath string, data []byte) error {
	var file subjectFile
	if err := decodeYAML(data, &file); err != nil {
		return err
	}
	b.registerID(filePath, file.ID)
	b.Courses.Subjects = append(b.Courses.Subjects, content.SubjectInput{
		ExternalID: file.ID, Name: file.Name, Icon: file.Icon, Order: file.Order,
	})
	return nil
}

func (b *Bank) readNote(filePath string, data []byte) error {
	subjectID, position, err := b.locateInSubject(filePath)
	if err != nil {
		return err
	}
	header, body, hasHeader := strings.Cut(strings.ReplaceAll(string(data), "\r\n", "\n"), "\n---\n")
	if !hasHeader {
		return errors.New("front matter between two --- lines is missing")
	}
	var frontMatter noteFrontMatter
	if err := decodeYAML([]byte(header), &frontMatter); err != nil {
		return err
	}
	b.registerID(filePath, frontMatter.ID)
	b.Courses.Notes = append(b.Courses.Notes, content.NoteInput{
		ExternalID: frontMatter.ID, SubjectID: subjectID, Kind: frontMatter.Kind, Title: frontMatter.Title,
		BodyMarkdown: strings.TrimSpace(body), Position: position,
		SheetID: deriveOptionalID(content.KindNote, frontMatter.Sheet),
		DeckID:  deriveOptionalID(content.KindDeck, frontMatter.Deck),
	})
	return nil
}

func (b *Bank) readDeck(filePath string, data []byte) error {
	subjectID, position, err := b.locateInSubject(filePath)
	if err != nil {
		return err
	}
	var file deckFile
	if err := decodeYAML(data, &file); err != nil {
		return err
	}
	b.registerID(filePath, file.ID)
	b.Courses.Decks = append(b.Courses.Decks, content.DeckInput{
		ExternalID: file.ID, SubjectID: subjectID, Title: file.Title, Position: position,
	})
	for index, card := range file.Cards {
		externalID := file.ID + "-" + card.ID
		b.registerID(filePath, externalID)
		b.Courses.Cards = append(b.Courses.Cards, content.CardInput{
			ExternalID: externalID, DeckID: content.DeriveID(content.KindDeck, file.ID),
			Front: strings.TrimSpace(card.Front), Back: strings.TrimSpace(card.Back), Position: index + 1,
		})
	}
	return nil
}

// locateInSubject returns the subject of a note or deck file, and the file's 1-based position among its siblings.
func (b *Bank) locateInSubject(filePath string) (subjectID uuid.UUID, position int, err error) {
	directory := path.Dir(filePath)
	data, err := fs.ReadFile(b.files, path.Join(path.Dir(directory), subjectFileName))
	if err != nil {
		return uuid.Nil, 0, err
	}
	var subject subjectFile
	if err := decodeYAML(data, &subject); err != nil {
		return uuid.Nil, 0, fmt.Errorf("%s: %w", subjectFileName, err)
	}
	siblings, err := fs.ReadDir(b.files, directory)
	for _, sibling := range siblings {
		if sibling.Name() <= path.Base(filePath) {
			position++
		}
	}
	return content.DeriveID(content.KindSubject, subject.ID), position, err
}

func deriveOptionalID(kind content.ItemKind, externalID string) *uuid.UUID {
	if externalID == "" {
		return nil
	}
	return new(content.DeriveID(kind, externalID))
}
