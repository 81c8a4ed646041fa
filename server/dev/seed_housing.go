package main

import (
	"context"
	"fmt"
	"time"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/housing"
	"jalon.app/server/internal/messaging"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/notification"
)

type demoListing struct {
	title, city            string
	rent, charges, surface int
	isFurnished            bool
	energy, climate        api.EnergyClass
	description            string
}

// The recruiter login publishes the first three, and two agencies the others.
var demoListings = []demoListing{
	{"Studio meublé près du métro", "Lyon 7e", 540, 45, 21, true, "C", "B", "Au troisième étage sur cour, à quatre minutes du métro Jean Macé. Lit double, grand bureau, kitchenette refaite l’an dernier et local à vélos.\n\nEau et internet compris. Libre le 1er février, garantie Visale acceptée."},
	{"Chambre en colocation à trois", "Lyon 3e", 465, 60, 14, true, "D", "C", "Grande chambre dans un appartement de 78 mètres carrés partagé avec deux étudiantes en master. Salon lumineux, lave-linge et balcon. Bail individuel, toutes charges comprises."},
	{"Deux-pièces sur les pentes", "Lyon 1er", 735, 40, 36, false, "E", "D", "Ancien atelier aux plafonds hauts, avec chambre séparée et cuisine ouverte. Quatrième étage sans ascenseur. Convient à un couple d’alternants."},
	{"Studio en résidence étudiante", "Lyon 8e", 585, 70, 19, true, "B", "A", "Résidence récente face au tramway, avec salle de travail, laverie et gardien en semaine. Chauffage et fibre compris. Éligible aux aides au logement."},
	{"Chambre chez l’habitant avec jardin", "Lyon 5e", 390, 50, 12, true, "D", "D", "Chambre calme à l’étage d’une maison familiale, avec salle d’eau privée et accès à la cuisine. Bail mobilité possible pour un stage."},
	{"Studio avec mezzanine", "Lyon 2e", 640, 35, 24, true, "D", "B", "À deux pas de Perrache et des facultés des quais. Couchage en mezzanine, coin salon et double vitrage. Disponible tout de suite."},
	{"T1 à côté du campus de la Doua", "Villeurbanne", 510, 55, 26, false, "C", "C", "Pièce principale exposée au sud, cuisine séparée et cave. Dix minutes à pied des amphithéâtres et de la bibliothèque."},
	{"Studette sous les toits", "Paris 14e", 690, 30, 13, true, "E", "B", "Sixième étage avec ascenseur, entre Denfert-Rochereau et Alésia. Douche et toilettes privées, nombreux rangements."},
	{"Colocation près du canal", "Paris 19e", 760, 80, 15, true, "C", "C", "Une chambre se libère dans un quatre-pièces rénové. Ménage des parties communes deux fois par mois, lignes 5 et 7 à proximité."},
	{"Studio rénové à Vauban", "Lille", 480, 40, 19, true, "D", "B", "Dans une maison de ville divisée en cinq studios, au cœur du quartier des écoles. Cour commune et abri à vélos."},
	{"T1 bis avec balcon", "Nantes", 525, 50, 30, false, "C", "A", "Au bord de l’Erdre, sur la ligne de tramway du campus. Coin nuit séparé, placards et balcon de quatre mètres carrés."},
	{"Studio dans une échoppe en pierre", "Bordeaux", 595, 35, 22, true, "D", "B", "Rez-de-jardin indépendant près de la place de la Victoire. Cuisine équipée et petite terrasse ombragée."},
	{"Chambre en colocation à Rangueil", "Toulouse", 385, 55, 13, true, "C", "C", "Appartement de quatre chambres à cinq minutes du métro. Chaque chambre ferme à clé et dispose d’un bureau."},
	{"Grand studio près de la gare", "Saint-Étienne", 345, 40, 28, true, "D", "D", "À trois minutes de Châteaucreux, idéal pour une alternance entre Saint-Étienne et Lyon. Immeuble calme avec ascenseur."},
}

var (
	pendingDemoListing  = demoListing{"Studio neuf aux Gratte-Ciel", "Villeurbanne", 560, 50, 20, true, "A", "A", "Première location dans un immeuble livré cet automne. Métro au pied de la résidence."}
	rejectedDemoListing = demoListing{"Chambre proche de la Part-Dieu", "Lyon 3e", 420, 30, 11, true, "E", "C", "Chambre à louer, me contacter pour les détails."}
)

func seedHousing(ctx context.Context, application *app.App, logins testLogins) error {
	residences, err := createUser(ctx, application, "location@almerine.example", "Résidences Almérine", api.RoleRecruiter)
	if err != nil {
		return err
	}
	agency, err := createUser(ctx, application, "gestion@toits-ombrelle.example", "Les Toits d’Ombrelle", api.RoleRecruiter)
	if err != nil {
		return err
	}
	var listings []housing.Listing
	for index, demo := range demoListings {
		publisher := []*account.User{agency, residences}[index%2]
		if index < 3 {
			publisher = logins.recruiter
		}
		listing := demo.toListing(publisher, api.HousingStatePublished, application.Now().AddDate(0, 0, -2-index))
		listing.PublishedAt = &listing.CreatedAt
		listings = append(listings, listing)
	}
	pending := pendingDemoListing.toListing(logins.recruiter, api.HousingStatePending, application.Now().Add(-3*time.Hour))
	rejected := rejectedDemoListing.toListing(logins.recruiter, api.HousingStateRejected, application.Now().AddDate(0, 0, -1))
	rejected.RejectionReason = "La description doit préciser les équipements et la date de disponibilité."
	listings = append(listings, pending, rejected)
	if err := application.DB.With(ctx).Create(&listings).Error; err != nil {
		return fmt.Errorf("insert demo listings: %w", err)
	}
	if err := application.ModerationQueue.Add(ctx, api.ModerationTargetTypeHousing, pending.ID, moderation.CausePending); err != nil {
		return err
	}
	err = application.Notifications.Notify(ctx, notification.Notification{
		UserID: logins.recruiter.ID, Kind: notification.KindModerationDecision, TargetType: string(api.ModerationTargetTypeHousing),
		TargetID: rejected.ID, Title: rejected.Title, Outcome: string(api.ModerationDecisionTypeReject), Reason: rejected.RejectionReason,
	})
	if err != nil {
		return err
	}
	return seedConversations(ctx, application, logins, listings)
}

func (d demoListing) toListing(publisher *account.User, state api.HousingState, createdAt time.Time) housing.Listing {
	return housing.Listing{
		ID: database.NewID(), PublisherID: publisher.ID, State: state, CreatedAt: createdAt,
		Details: housing.Details{
			Title: d.title, City: d.city, RentEuros: d.rent, ChargesEuros: d.charges, DepositEuros: d.rent - d.charges, SurfaceM2: d.surface,
			IsFurnished: d.isFurnished, EnergyClass: &d.energy, ClimateClass: &d.climate, Description: d.description, PhotoURLs: []string{},
		},
	}
}

func seedConversations(ctx context.Context, application *app.App, logins testLogins, listings []housing.Listing) error {
	for _, demo := range []struct {
		listing  housing.Listing
		from, to *account.User
		age      time.Duration
		isRead   bool
		body     string
	}{
		{listings[0], logins.student, logins.recruiter, 26 * time.Hour, true, "Bonjour, je commence un stage à Gerland en février. Le studio est-il toujours disponible ?"},
		{listings[0], logins.recruiter, logins.student, 2 * time.Hour, false, "Bonjour Inès, oui. Je fais visiter jeudi à 18 h et samedi matin : quel créneau vous convient ?"},
		{listings[1], logins.premium, logins.recruiter, 40 * time.Minute, false, "Bonjour, la chambre peut-elle se louer pour six mois seulement ?"},
	} {
		messages := messaging.Handler{DB: application.DB, Events: application.Events, Now: func() time.Time { return application.Now().Add(-demo.age) }}
		message := messaging.Message{ID: database.NewID(), ListingID: demo.listing.ID, FromID: demo.from.ID, ToID: demo.to.ID, Body: demo.body}
		if demo.isRead {
			message.ReadAt = new(messages.Now())
		}
		if err := messages.Deliver(ctx, &message); err != nil {
			return err
		}
	}
	return nil
}
