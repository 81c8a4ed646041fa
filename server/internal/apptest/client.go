package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"image"
	"image/png"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Client calls the router in process. In tests, it checks every response against openapi.yaml.
type Client struct {
	User  *account.User
	Token string

	server   *Server
	header   http.Header
	clientIP string
	ctx      context.Context
}

// WithContext returns a copy whose requests use ctx, and so join its transaction.
func (c *Client) WithContext(ctx context.Context) *Client {
	clone := *c
	clone.ctx = ctx
	return &clone
}

// WithHeader returns a copy that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = http.Header{}
	maps.Copy(clone.header, c.header)
	clone.header.Set(name, value)
	return &clone
}

// WithIdempotencyKey returns a copy that sends key with its writes.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithClientIP returns a copy whose requests appear to come from clientIP.
func (c *Client) WithClientIP(clientIP string) *Client {
	clone := *c
	clone.clientIP = clientIP
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON. A []byte is sent unchanged, and nil as no body.
func (c *Client) Send(method, path string, body any) *Response {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	return c.sendContent(method, path, "application/json", content)
}

// Upload posts content as the multipart field "file".
func (c *Client) Upload(path, fileName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	field, err := form.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = field.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.sendContent(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// UploadImage stores a small PNG and returns its URL.
func (c *Client) UploadImage(visibility api.MediaVisibility) string {
	var content bytes.Buffer
	require.NoError(c.server.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 16))))
	return Decode[api.Media](c.Upload("/media?visibility="+string(visibility), "image.png", content.Bytes())).URL
}

func (c *Client) sendContent(method, path, contentType string, content []byte) *Response {
	request := httptest.NewRequestWithContext(c.ctx, method, path, bytes.NewReader(content))
	if len(content) > 0 {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	if c.clientIP != "" {
		request.RemoteAddr = c.clientIP + ":1234"
	}
	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.server.t}
	response.checkAgainstContract(request)
	return response
}
