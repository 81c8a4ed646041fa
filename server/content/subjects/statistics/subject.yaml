id: statistics
name: Statistiques et probabilités
order: 7
icon: sigma
