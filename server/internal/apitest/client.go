package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests to one instance. Its methods may be called from any goroutine.
type Client struct {
	// User is the account as it was at sign-in.
	User  account.User
	Token string

	server *Server
	header http.Header
}

// NewClient returns a client without credentials.
func (s *Server) NewClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy that sends one more header.
func (c Client) WithHeader(name, value string) *Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return &c
}

// WithToken returns a copy that sends a bearer token.
func (c Client) WithToken(token string) *Client {
	c.Token = token
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request with body as JSON.
func (c *Client) Put(path string, body any) *Response {
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request with body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	data, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	return c.Send(method, path, "application/json", data)
}

// Send sends body as it is, and validates the response against the contract.
// path may be an absolute URL under PUBLIC_URL.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	response, err := c.TrySend(method, path, contentType, body)
	if !assert.NoError(c.server.t, err) {
		return &Response{t: c.server.t}
	}
	return response
}

// TrySend is Send for a test in which the connection may fail.
func (c *Client) TrySend(method, path, contentType string, body []byte) (*Response, error) {
	t := c.server.t
	url := c.server.URL + strings.TrimPrefix(path, c.server.Config.PublicURL)
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	data, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return nil, err
	}

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: data, t: t}
	assert.NoError(t, validateResponse(request, response), "response to %s %s", method, path)
	return response, nil
}

// SendConcurrently calls send from requestCount goroutines and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}
