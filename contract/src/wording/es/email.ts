export const email = {
  address: 'Correo electrónico',
  newAddress: 'Nueva dirección',
  private: 'No lo ve ningún vecino ni administrador.',
  signInHint:
    'Recibes un código por correo, así que no hay contraseña. Ningún vecino ni administrador ve tu dirección.',
  orByMail: 'O entra con tu correo',
  sendCode: 'Enviarme un código',
  codeSent: 'Busca un correo en {{email}}. El código está en el asunto.',
  code: 'Código',
  codeHint: 'Sirve durante {{minutes}} minutos. Si no llega, mira en la carpeta de spam.',
  redeem: { signIn: 'Entrar con el código', confirm: 'Confirmar dirección' },
  resend: 'Enviar otro código',
  resent: 'Busca un correo nuevo',
  noMail: {
    title: '¿No llega el correo?',
    useLatest:
      'Revisa la dirección. Si hoy ya has recibido un código, prueba el último: su correo dice cuánto dura.',
    bringJoinCode:
      'En días de mucha demanda, el correo solo llega a quien indica el código de acceso. Está en el cartel, y cualquier administrador lo tiene.',
    hasJoinCode:
      'Ya has indicado el código de acceso. Si aun así no llega nada, se han agotado los códigos de hoy. Inténtalo mañana o avisa a un administrador.',
    send: 'Enviar con el código de acceso',
  },
  otherAddress: 'Cambiar dirección',
  confirmed: 'Tu dirección está confirmada',
  why: 'Añade una dirección para enterarte de solicitudes de plaza, menciones y avisos importantes con la app cerrada.',
  signsIn: 'Puedes entrar con ella, y en ella recibes las novedades.',
  getsNews: 'En ella recibes las novedades.',
  demo: 'La demo no envía correos, así que vale cualquier dirección. El código está en los correos de la demo, en Perfil.',
  off: 'El servidor de esta urbanización no envía correos, así que las novedades solo llegan en la app.',
  remove: {
    title: '¿Quitar tu dirección?',
    body: 'No recibirás más correos de la urbanización.',
    action: 'Quitar dirección',
  },
  notNow: 'Ahora no',
  prompt: {
    approval: {
      title: 'Recibe un correo cuando te acepten',
      body: 'La aprobación puede tardar, y no hace falta dejar esto abierto.',
    },
    parking: {
      title: 'Recibe novedades de aparcamiento por correo',
      body: 'Así te llegan solicitudes y respuestas con la app cerrada.',
    },
  },
};
