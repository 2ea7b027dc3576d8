export const profile = {
  home: '{{building}}, vivienda {{unit}}',
  settings: 'Ajustes',
  account: 'Cuenta',
  edit: 'Nombre y foto',
  name: 'Nombre visible',
  nameHint: 'Los vecinos lo ven en todo lo que escribes, también en lo antiguo.',
  choosePhoto: 'Elegir una foto',
  removePhoto: 'Quitar foto',
  notifications: 'Ajustes de notificaciones',
  theme: 'Tema',
  themes: { system: 'Igual que el dispositivo', light: 'Claro', dark: 'Oscuro' },
  blocked: 'Vecinos bloqueados',
  noBlocks: 'No has bloqueado a nadie',
  noBlocksBody: 'Para bloquear a un vecino, toca su nombre en una publicación.',
  unblockName: 'Desbloquear a {{name}}',
  signOutTitle: '¿Cerrar sesión?',
  signOutBody: 'Se borrarán los borradores y mensajes sin enviar de este dispositivo.',
  leave: {
    action: 'Dejar la urbanización',
    title: '¿Dejar {{estate}}?',
    body: 'Pierdes el acceso al instante. Se retiran tus anuncios y ofertas y se cancelan tus próximos préstamos y reservas. Tus publicaciones siguen con tu nombre. Para volver necesitas la aprobación de un administrador.',
  },
  delete: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    body: 'No se puede deshacer. Se borran tu nombre, foto, vivienda y matrículas. Se retiran tus anuncios y ofertas y se cancelan tus próximos préstamos y reservas. Tus publicaciones, comentarios y mensajes quedan como «Antiguo residente». Tus votos siguen contando y, hasta que cierren esas votaciones, una marca cifrada impide que votes dos veces.',
  },
  closing: {
    action: 'Cerrar la urbanización',
    title: 'Eres el último miembro',
    body_one:
      'Si te vas, la urbanización se cierra y su código deja de servir. {{count}} persona espera para unirse y verá en la app que su solicitud ha terminado.',
    body_many:
      'Si te vas, la urbanización se cierra y su código deja de servir. {{count}} personas esperan para unirse y verán en la app que sus solicitudes han terminado.',
    body_other:
      'Si te vas, la urbanización se cierra y su código deja de servir. {{count}} personas esperan para unirse y verán en la app que sus solicitudes han terminado.',
  },
  handOver: {
    action: 'Elegir administrador',
    title: 'Solo tú administras',
    body: 'Una urbanización necesita un administrador. Nombra antes a otra persona y luego podrás irte.',
  },
};
