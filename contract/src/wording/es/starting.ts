export const firstSteps = {
  title: 'Pon en marcha tu urbanización',
  hide: 'Ocultar estos pasos',
  invite: {
    label: 'Invita a tus vecinos',
    detail: 'Imprime un cartel o comparte un enlace',
    done: 'Un vecino ha pedido unirse',
  },
  welcome: {
    label: 'Escribe una bienvenida',
    detail: 'Es lo primero que leerán',
    done: 'El Tablón tiene su primera publicación',
  },
  offer: {
    label: 'Ofrece una plaza',
    detail: 'Muestra cómo se presta, si tienes una',
    done: 'Se ha ofrecido una plaza',
  },
};

export const poster = {
  print: 'Imprimir un cartel',
  lead: 'Noticias, ayuda entre vecinos y plazas de garaje prestadas',
  noCamera: 'O abre {{host}} y escribe este código:',
  scan: 'Escanea el cuadro con la cámara del móvil.',
  ask: 'Inicia sesión e indica nombre, edificio y vivienda.',
  enter: 'Un administrador te da acceso. ¡Y a saludar!',
};
