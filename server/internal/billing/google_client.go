package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const (
	googleAPIURL  = "https://androidpublisher.googleapis.com"
	googleScope   = "https://www.googleapis.com/auth/androidpublisher"
	googleTimeout = 5 * time.Second
)

// NewGoogleClient returns an HTTP client authorized by the JSON key of a service account.
func NewGoogleClient(serviceAccount []byte) (*http.Client, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(serviceAccount, &key); err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("a service account key needs client_email, private_key and token_uri")
	}
	config := jwt.Config{
		Email: key.ClientEmail, PrivateKey: []byte(key.PrivateKey), PrivateKeyID: key.PrivateKeyID,
		TokenURL: key.TokenURI, Scopes: []string{googleScope},
	}
	client := config.Client(context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: googleTimeout}))
	client.Timeout = googleTimeout
	return client, nil
}

// sendRequest calls path under the app's purchases, and decodes the answer into result unless it is nil.
func (g *GooglePlay) sendRequest(ctx context.Context, method, path string, result any) error {
	address := g.BaseURL + "/androidpublisher/v3/applications/" + g.PackageName + "/purchases/" + path
	request, err := http.NewRequestWithContext(ctx, method, address, nil)
	if err != nil {
		return fmt.Errorf("build Google Play request: %w", err)
	}
	response, err := g.Client.Do(request)
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err // The URL holds the purchase token, which must stay out of the log.
	}
	if err != nil {
		return errors.Join(errStoreUnavailable, err)
	}
	defer func() { _ = response.Body.Close() }()
	switch status := response.StatusCode; {
	case status == http.StatusBadRequest || status == http.StatusNotFound || status == http.StatusGone:
		return newRejection("Google Play answered %d for the purchase token", status)
	case status >= http.StatusMultipleChoices:
		return errors.Join(errStoreUnavailable, fmt.Errorf("%s to Google Play: status %d", method, status))
	case result == nil:
		return nil
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil {
		return errors.Join(errStoreUnavailable, fmt.Errorf("decode Google Play response: %w", err))
	}
	return nil
}
