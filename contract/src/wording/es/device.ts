export const deviceAlerts = {
  channel: 'Novedades y recordatorios',
  titleWithUnread: '({{count}}) Estate',
  allow: 'Permitir alertas',
  openSettings: 'Abrir ajustes',
  unavailable:
    'Este navegador solo muestra alertas mientras miras la app. Las novedades esperan en la campana.',
  phone: {
    askable:
      'Recibe en este móvil recordatorios de tu aparcamiento y, de vez en cuando, novedades con la app cerrada.',
    granted:
      'Este móvil te recuerda tu aparcamiento incluso sin cobertura. Con la app cerrada solo se buscan novedades cuando el móvil lo permite, y puede tardar horas.',
    blocked:
      'Las alertas están desactivadas en los ajustes del móvil, así que solo aparecen dentro de la app.',
  },
  browser: {
    askable:
      'Recibe alertas de menciones, mensajes y aparcamiento mientras la app esté abierta en segundo plano.',
    granted:
      'Las alertas llegan con la app abierta, también en segundo plano hasta que el dispositivo la suspende. Cerrada no muestra ninguna.',
    blocked:
      'Este navegador bloquea las alertas de la app, así que solo aparecen mientras la miras. Puedes permitirlas en los ajustes de este sitio.',
  },
};

export const install = {
  offer: 'Ten Estate en tu pantalla de inicio',
  action: 'Instalar',
  title: 'Instalar la app',
  hint: 'Se abre desde su icono, incluso sin cobertura',
  share: 'Toca Compartir en el navegador. Puede estar en el menú ···.',
  add: 'Elige Añadir a pantalla de inicio y luego Añadir.',
  open: 'Abre Estate desde la pantalla de inicio e inicia sesión otra vez.',
  newVersion: 'Hay una nueva versión',
  reload: 'Recargar',
  reloadFirst: 'Recarga la app para usar esto. Tus borradores se conservan.',
};
