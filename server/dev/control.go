package main

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"jalon.app/server/dev/standin"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
)

type userCommand struct {
	Email     string
	Role      api.Role
	IsPremium bool
}

// newControlRouter serves the inbox, and the routes with which end-to-end tests arrange the server.
// secondInstance shares only PostgreSQL, Redis and the store with application, so its events have to cross Redis.
func newControlRouter(application, secondInstance *app.App, services *standin.Services, clock *standin.OffsetClock) http.Handler {
	router := gin.New()
	router.GET("/messages", func(c *gin.Context) {
		c.JSON(http.StatusOK, services.Inbox.ListMessages(c.Query("to")))
	})
	router.POST("/clock", handleCommand(func(_ *gin.Context, body struct{ OffsetSeconds float64 }) error {
		clock.SetOffset(time.Duration(body.OffsetSeconds * float64(time.Second)))
		return nil
	}))
	router.POST("/users", handleCommand(func(c *gin.Context, body userCommand) error {
		user, err := application.Accounts.GrantRole(c.Request.Context(), body.Email, body.Role)
		if err != nil || !body.IsPremium {
			return err
		}
		return application.Accounts.Update(c.Request.Context(), user, map[string]any{"premium_until": clock.Now().AddDate(1, 0, 0)})
	}))
	router.POST("/jobs", handleCommand(func(c *gin.Context, body struct{ Name string }) error {
		return application.RunJob(c.Request.Context(), body.Name)
	}))
	router.Any("/second-instance/*path", gin.WrapH(http.StripPrefix("/second-instance", secondInstance.Router)))
	return router
}

func handleCommand[Body any](run func(c *gin.Context, body Body) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body Body
		err := c.ShouldBindJSON(&body)
		if err == nil {
			err = run(c, body)
		}
		if err != nil {
			c.String(http.StatusBadRequest, err.Error())
			return
		}
		c.Status(http.StatusNoContent)
	}
}
